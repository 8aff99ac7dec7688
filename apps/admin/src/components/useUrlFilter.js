import { useSearchParams } from 'react-router';

/**
 * A page's filter, kept in its address so that Back and reloading return to it.
 * @returns {[Object<string, string>, (changes: Object<string, string>) => void]} blank removes a value
 */
export function useUrlFilter() {
  const [params, setParams] = useSearchParams();
  const filter = Object.fromEntries(params);
  const change = (changes) =>
    setParams(
      Object.entries({ ...filter, ...changes }).filter(([, value]) => value),
      { replace: true, flushSync: true, preventScrollReset: true },
    );
  return [filter, change];
}
