import { useEffect } from 'react';
import { uploadWaitingRounds } from '../services/roundUploads';
import { useUnsentRounds } from '../services/unsentRounds';
import { useCourses } from './useCourses';
import { useOnline } from './useOnline';
import { useReservationList } from './useReservations';
import { useEnteredTournaments } from './useTournaments';
import { useVenueList } from './useVenues';

// A run of taps goes up as one request.
const PAUSE_MS = 800;
const RETRY_MS = 30_000;

/** Caches what New round offers, so that it works offline without ever having been open. */
function useChoicesAhead() {
  useVenueList();
  useCourses();
  useReservationList('past');
  useEnteredTournaments();
}

/** Uploads the player's unsent rounds whenever there is a connection. Mounted once. */
export function useRoundUploads() {
  const online = useOnline();
  const rounds = useUnsentRounds((state) => state.rounds);
  useChoicesAhead();

  useEffect(() => {
    if (!online || Object.values(rounds).every((round) => round.refusal)) return;
    let stopped = false;
    let timer = setTimeout(async function attempt() {
      await uploadWaitingRounds();
      if (!stopped) timer = setTimeout(attempt, RETRY_MS);
    }, PAUSE_MS);

    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [online, rounds]);
}
