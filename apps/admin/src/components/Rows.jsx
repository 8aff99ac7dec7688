import { Button, Table, Text } from '@mantine/core';
import { useWords } from '../locales/useWords.js';
import { Loaded } from './Loaded.jsx';

const cellStyle = ({ end, wraps }) => ({
  textAlign: end ? 'end' : undefined,
  whiteSpace: wraps ? undefined : 'nowrap',
  overflowWrap: wraps ? 'anywhere' : undefined,
  minWidth: wraps ? '7rem' : undefined,
});

/**
 * A table that scrolls sideways where it must.
 * @param {object} props
 * @param {{label: string, cell: (row: object) => React.ReactNode, end?: boolean, wraps?: boolean}[]}
 *   props.columns `label` is a key under `label`; `end` aligns right; `wraps` is for long text
 * @param {string} props.empty what to say instead when there are no rows
 */
export function Rows({ columns, rows, empty, keyOf = (row) => row.id }) {
  const { t } = useWords();
  if (rows.length === 0) {
    return (
      <Text c="dimmed" ta="center" py="xl">
        {empty}
      </Text>
    );
  }
  return (
    <Table.ScrollContainer type="native" minWidth={0} tabIndex={0}>
      <Table verticalSpacing="sm" fz="md" tabularNums>
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.label} style={cellStyle(column)} fz="sm" c="dimmed">
                {t(`label.${column.label}`)}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={keyOf(row)}>
              {columns.map((column) => (
                <Table.Td key={column.label} style={cellStyle(column)}>
                  {column.cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

/** `Rows` of a `useList` query, with a button for its next page. */
export function ListRows({ query, ...table }) {
  const { t } = useWords();
  return (
    <>
      <Loaded query={query}>{(rows) => <Rows {...table} rows={rows} />}</Loaded>
      {query.hasNextPage && (
        <Button
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('showMore')}
        </Button>
      )}
    </>
  );
}
