import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { deleteAccount, fetchAccount, revokeToken, saveAccount } from '../services/account.api';
import { markStale } from '../services/queryCache';
import { endSession, forgetPlayer, updateSessionUser, useSession } from '../services/session';

/** The signed-in user, or null. */
export const useAccount = () => useSession((session) => session.user);

/** Follows changes made elsewhere, such as a new role or a nickname set on another phone. */
export function useAccountRefresh() {
  useQuery({
    queryKey: cacheKeys.account,
    queryFn: async ({ signal }) => {
      const user = await fetchAccount();
      if (!signal.aborted) updateSessionUser(user);
      return user;
    },
    meta: { persist: false },
  });
}

/** A mutation that takes any of `nickname` and `homeVenueId`. */
export function useSaveAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveAccount,
    onSuccess: async (user) => {
      // A read that began before the save would put the old values back.
      await queryClient.cancelQueries({ queryKey: cacheKeys.account });
      updateSessionUser(user);
      markStale(cacheKeys.allRankings, cacheKeys.tournaments, cacheKeys.rounds);
    },
  });
}

/** Signs out at once. Offline, the server is not told, and the erased token lapses by itself. */
export function signOut() {
  revokeToken().catch(() => {});
  return endSession();
}

/** @param {() => void} onDeleted runs although the calling screen is gone by then */
export const useDeleteAccount = (onDeleted) =>
  useMutation({ mutationFn: deleteAccount, onSuccess: () => forgetPlayer().then(onDeleted) });
