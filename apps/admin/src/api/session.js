import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'admin-token';

export const currentToken = () => localStorage.getItem(STORAGE_KEY);

/** @param {string | null} token null signs out, in every tab */
export function keepToken(token) {
  if (token) localStorage.setItem(STORAGE_KEY, token);
  else localStorage.removeItem(STORAGE_KEY);
  // The browser tells only the other tabs.
  window.dispatchEvent(new Event('storage'));
}

function subscribe(notify) {
  window.addEventListener('storage', notify);
  return () => window.removeEventListener('storage', notify);
}

export const useToken = () => useSyncExternalStore(subscribe, currentToken);
