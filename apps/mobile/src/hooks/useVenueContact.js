import { placeUrl } from '@screen-park-golf/domain/directions';
import { useTranslation } from 'react-i18next';
import { copyText } from '../platform/clipboard';
import { callPhone } from '../platform/links';
import { shareText } from '../platform/shareText';
import { useToast } from './useToast';

/** Copying, calling and sharing a venue, each with a word to the player where nothing else shows. */
export function useVenueContact(venue) {
  const { t } = useTranslation('directions');
  const show = useToast();

  return {
    async copyAddress() {
      show(t((await copyText(venue.address)) ? 'addressCopied' : 'cannotCopy'));
    },
    async call() {
      if (!(await callPhone(venue.phone))) show(t('cannotCall', { phone: venue.phone }));
    },
    async share() {
      const lines = [venue.name, venue.address, venue.floorNote, venue.phone, placeUrl(venue)];
      const outcome = await shareText(lines.filter(Boolean).join('\n'));
      if (outcome === 'copied') show(t('placeCopied'));
    },
  };
}
