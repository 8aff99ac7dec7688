import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { followDevice, queryClient } from '../services/queryCache';
import { restoreSession } from '../services/session';

/** Holds the first screen back until what the device has stored is loaded. No request is awaited. */
export function DataProvider({ children }) {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreSession().finally(() => setRestored(true));
    return followDevice();
  }, []);

  return <QueryClientProvider client={queryClient}>{restored && children}</QueryClientProvider>;
}
