import { Button, Skeleton, Stack } from '@mantine/core';
import { useWords } from '../locales/useWords.js';
import { Failure } from './Failure.jsx';

const SKELETON_ROWS = [1, 2, 3, 4];

/**
 * A query's loading and error states. A failed refresh is shown above what was read before.
 * @param {{query: object, children: (data: unknown) => React.ReactNode}} props
 */
export function Loaded({ query, children }) {
  const { t } = useWords();
  if (query.isPending) {
    return (
      <Stack gap="xs" role="status" aria-label={t('loading')}>
        {SKELETON_ROWS.map((row) => (
          <Skeleton key={row} height={44} />
        ))}
      </Stack>
    );
  }
  return (
    <>
      <Failure error={query.error}>
        <Button variant="default" loading={query.isFetching} onClick={() => query.refetch()}>
          {t('retry')}
        </Button>
      </Failure>
      {query.data !== undefined && children(query.data)}
    </>
  );
}
