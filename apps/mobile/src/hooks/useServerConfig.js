import { useQuery, useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { fetchServerConfig } from '../services/serverConfig.api';

const configQuery = { queryKey: cacheKeys.config, queryFn: fetchServerConfig };

/** The server's public settings as a query; `load()` resolves to them, asking only if it must. */
export function useServerConfig() {
  const queryClient = useQueryClient();
  return {
    ...useQuery(configQuery),
    load: () => queryClient.ensureQueryData({ ...configQuery, networkMode: 'always' }),
  };
}
