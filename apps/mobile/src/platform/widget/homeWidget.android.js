import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { deviceStorage } from '../deviceStorage';
import { drawAndroidWidget } from './drawAndroidWidget';
import identity from './identity.json';

const STORAGE_KEY = 'widget-timeline';

async function drawCurrentFace() {
  const timeline = JSON.parse(await deviceStorage.getItem(STORAGE_KEY)) ?? [];
  const entry = timeline.findLast(({ from }) => from <= Date.now()) ?? timeline[0];
  return drawAndroidWidget(entry?.face);
}

// Android has no timelines. It runs this without any screen when the widget is added or resized,
// and every half-hour, so it is registered as the bundle loads.
registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await drawCurrentFace()));

/** @param {{from: number, face: object}[]} timeline in order of `from` */
export async function publishWidget(timeline) {
  await deviceStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
  await requestWidgetUpdate({ widgetName: identity.name, renderWidget: drawCurrentFace });
}
