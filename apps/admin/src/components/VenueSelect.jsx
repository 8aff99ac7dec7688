import { NativeSelect } from '@mantine/core';
import { useStaffMember } from '../api/hooks.js';
import { useWords } from '../locales/useWords.js';

/** The venues where the user works, as a select's options. */
export function useVenueOptions() {
  const { t } = useWords();
  return useStaffMember().venues.map(({ id, name, archived }) => ({
    value: id,
    label: archived ? `${name} (${t('status.venue.archived')})` : name,
  }));
}

/** @param {{blank?: string}} props `blank` labels a first option whose value is empty */
export function VenueSelect({ blank, ...select }) {
  const { t } = useWords();
  const options = useVenueOptions();
  const data = blank ? [{ value: '', label: blank }, ...options] : options;
  return <NativeSelect label={t('label.venue')} data={data} {...select} />;
}
