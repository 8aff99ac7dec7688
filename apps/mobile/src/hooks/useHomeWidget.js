import { useEffect } from 'react';
import { formattersFor } from '../helpers/format.helper';
import { pagedItems } from '../helpers/paging.helper';
import { widgetTimeline } from '../helpers/widgetTimeline.helper';
import { i18n } from '../locales/i18n';
import { APP_SCHEME } from '../platform/appInfo';
import { publishWidget } from '../platform/widget/homeWidget';
import { serverNow } from '../services/serverClock';
import { useLanguage } from './useLanguage';

/** The upcoming list of someone who is not signed in. */
export const NO_RESERVATIONS = { pages: [] };

/**
 * Keeps the home screen widget in step with the upcoming list and the app's language.
 * @param {{pages: object[]} | undefined} upcoming until it has loaded, the widget is left as it is
 */
export function useHomeWidget(upcoming) {
  const { language } = useLanguage();

  useEffect(() => {
    if (!upcoming) return;
    const timeline = widgetTimeline(pagedItems(upcoming), {
      now: serverNow(),
      link: `${APP_SCHEME}://reservations`,
      t: i18n.getFixedT(language, 'widget'),
      format: formattersFor(language),
    });
    publishWidget(timeline).catch((error) => console.warn('The widget was not updated.', error));
  }, [upcoming, language]);
}
