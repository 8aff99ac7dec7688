import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { MAX_PAR, MIN_PAR, courseInput } from '@screen-park-golf/domain/schemas/rounds';
import { ROUND_LENGTHS, sumOf } from '@screen-park-golf/domain/scoring';
import { useList, useStaffMember } from '../api/hooks.js';
import { Dialog, DialogButton } from '../components/Dialog.jsx';
import { Page, Panel } from '../components/Layout.jsx';
import { ListRows } from '../components/Rows.jsx';
import { useSchemaForm } from '../forms/useSchemaForm.js';
import { useWords } from '../locales/useWords.js';

const USUAL_PAR = 4;
const PARS = Array.from({ length: MAX_PAR - MIN_PAR + 1 }, (_, step) => String(MIN_PAR + step));

// The form keeps a par for every hole of the longest course, so that switching length loses none.
const valuesOf = ({ name = '', holes = ROUND_LENGTHS[0], pars = [] } = {}) => ({
  name,
  holes: String(holes),
  pars: Array.from({ length: ROUND_LENGTHS.at(-1) }, (_, hole) => String(pars[hole] ?? USUAL_PAR)),
});

const inputOf = ({ name, holes, pars }) => ({
  name,
  holes: Number(holes),
  pars: pars.slice(0, holes).map(Number),
});

function CourseDialog({ course, onClose }) {
  const { t } = useWords();
  const { form, field, dialog } = useSchemaForm({
    schema: courseInput,
    initialValues: valuesOf(course),
    toInput: inputOf,
    requestFor: (data) =>
      course
        ? { method: 'put', url: `/staff/courses/${course.id}`, data }
        : { method: 'post', url: '/staff/courses', data },
    onSaved: onClose,
  });
  const { pars } = inputOf(form.values);
  const played = course?.hasRounds;
  return (
    <Dialog
      {...dialog}
      size="48rem"
      title={t(course ? 'courses.edit' : 'courses.add')}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput {...field('name')} />
        <NativeSelect {...field('holes')} data={ROUND_LENGTHS.map(String)} disabled={played} />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 3, sm: 9 }} spacing={4}>
        {pars.map((_, hole) => (
          <NativeSelect
            key={hole}
            {...form.getInputProps(`pars.${hole}`)}
            label={t('courses.hole', { number: hole + 1 })}
            data={PARS}
            disabled={played}
            rightSectionWidth={28}
          />
        ))}
      </SimpleGrid>
      <Text fw={600}>{`${t('label.par')} ${sumOf(pars)}`}</Text>
      {played && <Text c="dimmed">{t('courses.played')}</Text>}
    </Dialog>
  );
}

export function CoursesPage() {
  const { t } = useWords();
  const { isAdmin } = useStaffMember();
  const editButton = (course) => (
    <DialogButton
      variant="default"
      dialog={(close) => <CourseDialog course={course} onClose={close} />}
    >
      {t('edit')}
    </DialogButton>
  );
  const columns = [
    { label: 'name', wraps: true, cell: (course) => course.name },
    { label: 'holes', cell: (course) => course.holes },
    { label: 'par', cell: (course) => sumOf(course.pars) },
    {
      label: 'pars',
      wraps: true,
      cell: (course) => <span className="per-hole">{course.pars.join(' ')}</span>,
    },
    ...(isAdmin ? [{ label: 'actions', end: true, cell: editButton }] : []),
  ];
  const addButton = (
    <DialogButton dialog={(close) => <CourseDialog onClose={close} />}>
      {t('courses.add')}
    </DialogButton>
  );
  return (
    <Page title={t('courses.title')} actions={isAdmin && addButton}>
      <Panel>
        <ListRows query={useList('/courses')} columns={columns} empty={t('courses.none')} />
      </Panel>
    </Page>
  );
}
