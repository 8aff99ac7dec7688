import { http, withRequestKey } from './http';

const MAX_PAGE_SIZE = 100;

export const tournamentPath = (tournamentId) => `/tournaments/${encodeURIComponent(tournamentId)}`;

/** @param {'current' | 'entered'} view */
export const fetchTournaments = (view, cursor, signal) =>
  http.get('/tournaments', { params: { view, cursor }, signal });

/** The latest tournaments that the player has entered, as many as one call gives. */
export const fetchEnteredTournaments = async (signal) =>
  (await http.get('/tournaments', { params: { view: 'entered', limit: MAX_PAGE_SIZE }, signal }))
    .items;

export const fetchTournament = (tournamentId, signal) =>
  http.get(tournamentPath(tournamentId), { signal });

export const enterTournament = (tournamentId, key) =>
  http.post(`${tournamentPath(tournamentId)}/entries`, {}, withRequestKey(key));

export const releasePlace = (tournamentId, key) =>
  http.post(`${tournamentPath(tournamentId)}/entries/me/release`, {}, withRequestKey(key));

export const withdrawEntry = (tournamentId, expectedRefundKRW, key) =>
  http.delete(`${tournamentPath(tournamentId)}/entries/me`, {
    params: { expectedRefundKRW },
    ...withRequestKey(key),
  });

/** @param {{scope: string, venueId?: string, month: string}} board */
export const fetchRankings = (board, cursor, signal) =>
  http.get('/rankings', { params: { ...board, cursor }, signal });
