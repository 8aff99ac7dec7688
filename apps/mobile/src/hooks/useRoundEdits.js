import { useMutation } from '@tanstack/react-query';
import { withStrokes } from '../helpers/round.helper';
import { showSyncedRound } from '../services/roundUploads';
import { fetchPlayer, leaveRound } from '../services/rounds.api';
import { dropUnsent, keepRound, setRefusal, unsentRounds } from '../services/unsentRounds';

export { useStorageFailure } from '../services/unsentRounds';

/** What a player does to their own round. Each is kept on the phone at once, and sent later. */
export const roundEdits = {
  save: (round) => keepRound(round),
  remove: (round) => keepRound(round, { deleted: true }),
  // On the stored version, since two quick taps can come before one render.
  setStrokes: (round, player, hole, strokes) =>
    keepRound(withStrokes(unsentRounds()[round.id] ?? round, player, hole, strokes)),
  sendAgain: ({ id }) => setRefusal(id, null),
  discard: ({ id }) => dropUnsent(id),
};

/** A mutation that takes the player off a companion's round. */
export const useLeaveRound = (roundId, onLeft) =>
  useMutation({
    mutationFn: () => leaveRound(roundId),
    onSuccess: () => {
      onLeft();
      showSyncedRound(roundId, null);
    },
  });

/** A mutation from a whole nickname to `{id, nickname}`. */
export const useFindPlayer = () => useMutation({ mutationFn: (nickname) => fetchPlayer(nickname) });
