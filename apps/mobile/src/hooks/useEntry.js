import { useMutation, useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { markStale } from '../services/queryCache';
import { sendWithSavedKey } from '../services/requestKeys';
import { enterTournament, releasePlace, withdrawEntry } from '../services/tournaments.api';

/** Gives a function that shows an entry on its tournament at once, ahead of the refetch. */
export function useStoreEntry() {
  const queryClient = useQueryClient();
  return (myEntry) =>
    queryClient.setQueryData(
      cacheKeys.tournament(myEntry.tournamentId),
      (tournament) => tournament && { ...tournament, myEntry },
    );
}

function useEntryWrite(action, { id, myEntry }, send) {
  return useMutation({
    // The latest entry is part of the request, so that a key is never reused for a later one.
    mutationFn: (amountKRW) =>
      sendWithSavedKey(action, [id, myEntry?.id, amountKRW], (key) => send(key, amountKRW)),
    onSuccess: useStoreEntry(),
    onSettled: () => void markStale(cacheKeys.tournaments, cacheKeys.payments),
  });
}

/** A mutation that registers the player, or holds their place if there is a fee. */
export const useEnter = (tournament) =>
  useEntryWrite('enter', tournament, (key) => enterTournament(tournament.id, key));

/** A mutation that gives up a held place. An entry paid for meanwhile is left as it is. */
export const useReleasePlace = (tournament) =>
  useEntryWrite('release-place', tournament, (key) => releasePlace(tournament.id, key));

/** A mutation that takes the refund that the player saw. */
export const useWithdraw = (tournament) =>
  useEntryWrite('withdraw', tournament, (key, refundKRW) =>
    withdrawEntry(tournament.id, refundKRW, key),
  );
