import { openingDateOf } from '@screen-park-golf/domain/schedule';
import { startOptions } from '@screen-park-golf/domain/slots';
import { koreanDate, toMs } from '@screen-park-golf/domain/time';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { fetchDayAvailability } from '../services/reservations.api';
import { serverNow } from '../services/serverClock';
import { useScreenQuery } from './useScreenQuery';
import { useVenue } from './useVenues';

function quote(availability, slot) {
  const options = startOptions(availability, { durationMin: slot.durationMin, now: serverNow() });
  return {
    ...slot,
    bayName: availability.bays.find(({ id }) => id === slot.bayId)?.name,
    priceKRW: options.find(({ start }) => start === toMs(slot.start))?.priceKRW,
  };
}

/**
 * A query of a slot with its `bayName` and, if it is for sale, its `priceKRW` at today's rates.
 * It reads the day that the booking screen has already loaded.
 * @param {{bayId: string, start: string, durationMin: number}} slot
 */
export function useSlotQuote(venueId, slot) {
  const venue = useVenue(venueId);
  const date = venue.data && (openingDateOf(venue.data, slot.start) ?? koreanDate(slot.start));
  const day = useScreenQuery({
    queryKey: cacheKeys.availability(venueId, date),
    queryFn: ({ signal }) => fetchDayAvailability(venueId, date, signal),
    enabled: Boolean(date),
  });

  return venue.data ? { ...day, data: day.data && quote(day.data, slot) } : venue;
}
