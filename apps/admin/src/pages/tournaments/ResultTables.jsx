import { Box, Group, Text } from '@mantine/core';
import { formatToPar } from '@screen-park-golf/domain/scoring';
import { useList } from '../../api/hooks.js';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { Panel, Status } from '../../components/Layout.jsx';
import { ListRows } from '../../components/Rows.jsx';
import { useWords } from '../../locales/useWords.js';

const scoreText = (total, toPar) => `${total} (${formatToPar(toPar)})`;

/** Why a round cannot be confirmed, as a key under `tournaments.obstacles`, or null. */
const obstacleOf = (round) => round.mismatch ?? (round.complete ? null : 'incomplete');

function Scores({ round }) {
  const { player } = useWords();
  return round.players.map(({ id, guestName, nickname, strokes, total, toPar }) => (
    <Box key={id} miw={200}>
      <Text fw={600}>{`${guestName ?? player(nickname)} · ${scoreText(total, toPar)}`}</Text>
      <Text size="sm" c="dimmed" className="per-hole">
        {strokes.map((count) => count ?? '–').join(' ')}
      </Text>
    </Box>
  ));
}

function Verdict({ round }) {
  const { t } = useWords();
  const obstacle = obstacleOf(round);
  return (
    <>
      <Status of="round" value={round.review ?? (round.verified ? 'verified' : 'unreviewed')} />
      {obstacle && (
        <Text size="sm" c="bad">
          {t(`tournaments.obstacles.${obstacle}`)}
        </Text>
      )}
    </>
  );
}

function Review({ tournament, round }) {
  const { t } = useWords();
  const button = (action) => (
    <ConfirmButton
      danger={action === 'reject'}
      label={t(`tournaments.${action}`)}
      question={t(`tournaments.${action}Question`)}
      request={{
        method: 'post',
        url: `/staff/tournaments/${tournament.id}/rounds/${round.id}/${action}`,
        data: { version: round.version },
      }}
    />
  );
  return (
    <Group gap="xs" justify="end" wrap="nowrap">
      {round.review !== 'confirmed' && !obstacleOf(round) && button('confirm')}
      {round.review !== 'rejected' && button('reject')}
    </Group>
  );
}

export function Results({ tournament }) {
  const { t, dateTime } = useWords();
  const review = {
    label: 'actions',
    end: true,
    cell: (round) => <Review tournament={tournament} round={round} />,
  };
  const columns = [
    { label: 'scores', wraps: true, cell: (round) => <Scores round={round} /> },
    {
      label: 'when',
      wraps: true,
      cell: (round) => `${dateTime(round.playedAt)} · ${round.venueName}`,
    },
    { label: 'status', cell: (round) => <Verdict round={round} /> },
    ...(tournament.status === 'finished' ? [] : [review]),
  ];
  const query = useList(`/staff/tournaments/${tournament.id}/rounds`);
  return (
    <Panel title={t('tournaments.results')}>
      <ListRows query={query} columns={columns} empty={t('tournaments.noResults')} />
    </Panel>
  );
}

export function Entrants({ tournament }) {
  const { t, dateTime, won, player } = useWords();
  const columns = [
    { label: 'nickname', wraps: true, cell: (entrant) => player(entrant.nickname) },
    { label: 'enteredAt', wraps: true, cell: (entrant) => dateTime(entrant.createdAt) },
    { label: 'fee', end: true, cell: (entrant) => won(entrant.paidKRW) },
    {
      label: 'best',
      end: true,
      cell: ({ standing }) => standing && scoreText(standing.total, standing.totalToPar),
    },
    { label: 'rank', end: true, cell: ({ standing }) => standing?.rank },
  ];
  const query = useList(`/staff/tournaments/${tournament.id}/entrants`);
  return (
    <Panel title={t('label.entrants')}>
      <ListRows query={query} columns={columns} empty={t('tournaments.noEntrants')} />
    </Panel>
  );
}
