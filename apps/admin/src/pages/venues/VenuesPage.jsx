import { Button } from '@mantine/core';
import { Link } from 'react-router';
import { useStaffMember } from '../../api/hooks.js';
import { Page, PageLink, Panel, Status } from '../../components/Layout.jsx';
import { Rows } from '../../components/Rows.jsx';
import { useWords } from '../../locales/useWords.js';

const COLUMNS = [
  {
    label: 'venue',
    wraps: true,
    cell: ({ id, name }) => <PageLink to={`/venues/${id}`}>{name}</PageLink>,
  },
  { label: 'address', wraps: true, cell: (venue) => venue.address },
  { label: 'phone', cell: (venue) => venue.phone },
  {
    label: 'status',
    cell: ({ archived }) => <Status of="venue" value={archived ? 'archived' : 'operating'} />,
  },
];

export function VenuesPage() {
  const { t } = useWords();
  const { venues, isAdmin } = useStaffMember();
  const addButton = (
    <Button component={Link} to="/venues/new">
      {t('venues.add')}
    </Button>
  );
  return (
    <Page title={t('venues.title')} actions={isAdmin && addButton}>
      <Panel>
        <Rows
          columns={COLUMNS}
          rows={venues}
          empty={t(isAdmin ? 'venues.none' : 'venues.noneAssigned')}
        />
      </Panel>
    </Page>
  );
}
