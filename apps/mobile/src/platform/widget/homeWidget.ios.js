import { createWidget } from 'expo-widgets';
import identity from './identity.json';
import { IosWidgetFace } from './IosWidgetFace';

const widget = createWidget(identity.name, IosWidgetFace);

/**
 * Hands WidgetKit the whole timeline; it changes the face at each entry without waking the app.
 * @param {{from: number, face: object}[]} timeline in order of `from`
 */
export async function publishWidget(timeline) {
  widget.updateTimeline(timeline.map(({ from, face }) => ({ date: new Date(from), props: face })));
}
