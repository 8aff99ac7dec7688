import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { tournamentInput } from '@screen-park-golf/domain/schemas/tournaments';
import { koreanDate, koreanTime } from '@screen-park-golf/domain/time';
import { TOURNAMENT_STATUSES } from '@screen-park-golf/domain/tournaments';
import { useList, useStaffMember } from '../../api/hooks.js';
import { Dialog } from '../../components/Dialog.jsx';
import { Failure } from '../../components/Failure.jsx';
import { VenueSelect } from '../../components/VenueSelect.jsx';
import { useSchemaForm } from '../../forms/useSchemaForm.js';
import { useWords } from '../../locales/useWords.js';

// Finishing cannot be undone, so it has a button and a question of its own.
const STATUSES = TOURNAMENT_STATUSES.filter((status) => status !== 'finished');

const toWallClock = (instant) => (instant ? `${koreanDate(instant)}T${koreanTime(instant)}` : '');
const toInstant = (wallClock) => wallClock && `${wallClock}:00+09:00`;

const valuesOf = (tournament) => ({
  name: tournament.name ?? '',
  venueId: tournament.venueId ?? '',
  courseId: tournament.courseId ?? '',
  startsAt: toWallClock(tournament.startsAt),
  endsAt: toWallClock(tournament.endsAt),
  feeKRW: tournament.feeKRW?.toLocaleString('ko') ?? '',
  maxEntrants: String(tournament.maxEntrants ?? ''),
  status: tournament.status ?? STATUSES[0],
  rules: tournament.rules ?? '',
});

const inputOf = (values) => ({
  ...values,
  scope: values.venueId ? 'venue' : 'national',
  venueId: values.venueId || null,
  startsAt: toInstant(values.startsAt),
  endsAt: toInstant(values.endsAt),
  maxEntrants: values.maxEntrants.trim() || null,
});

/** Creates a tournament, or edits the one given. */
export function TournamentDialog({ tournament, onSaved, onClose }) {
  const { t, options } = useWords();
  const { isAdmin, venues } = useStaffMember();
  const courses = useList('/courses');

  /** Only what was edited is sent, so that a colleague's change to another field stays. */
  const changesIn = (parsed) =>
    Object.fromEntries(
      Object.entries(parsed).filter(([name]) => form.isDirty(name === 'scope' ? 'venueId' : name)),
    );

  const { form, field, dialog } = useSchemaForm({
    schema: tournamentInput,
    initialValues: valuesOf(tournament ?? { venueId: venues[0]?.id }),
    toInput: inputOf,
    requestFor: (data) =>
      tournament
        ? { method: 'patch', url: `/staff/tournaments/${tournament.id}`, data: changesIn(data) }
        : { method: 'post', url: '/staff/tournaments', data },
    onSaved,
    fieldOfError: { below_entrants: 'maxEntrants' },
  });

  return (
    <Dialog
      {...dialog}
      size="44rem"
      title={t(tournament ? 'tournaments.edit' : 'tournaments.add')}
      onClose={onClose}
    >
      <Failure error={courses.error} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput {...field('name')} />
        <NativeSelect {...field('status')} data={options('status.tournament', STATUSES)} />
        <VenueSelect {...field('venueId', 'venue')} blank={isAdmin && t('tournaments.national')} />
        <NativeSelect {...field('courseId', 'course')}>
          <option value="">{t('choose')}</option>
          {courses.data?.map(({ id, name, holes }) => (
            <option key={id} value={id}>
              {t('format.course', { name, holes })}
            </option>
          ))}
        </NativeSelect>
        <TextInput {...field('startsAt')} type="datetime-local" />
        <TextInput {...field('endsAt')} type="datetime-local" />
        <TextInput
          {...field('feeKRW', 'fee')}
          inputMode="numeric"
          description={t('tournaments.feeHint')}
        />
        <TextInput
          {...field('maxEntrants')}
          inputMode="numeric"
          description={t('tournaments.limitHint')}
        />
      </SimpleGrid>
      <Textarea {...field('rules')} rows={3} resize="vertical" />
    </Dialog>
  );
}
