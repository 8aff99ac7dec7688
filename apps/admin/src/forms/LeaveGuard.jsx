import { Text } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from '../components/Dialog.jsx';
import { useWords } from '../locales/useWords.js';

/** Asks before the page is left while a form on it has unsaved changes. */
export function LeaveGuard({ form }) {
  const { t } = useWords();
  const blocker = useBlocker(({ historyAction }) => form.isDirty() && historyAction !== 'REPLACE');
  useBeforeUnload((event) => form.isDirty() && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog
      danger
      title={t('leave.title')}
      action={t('leave.action')}
      onSubmit={blocker.proceed}
      onClose={blocker.reset}
    >
      <Text>{t('leave.question')}</Text>
    </Dialog>
  );
}

/** Options for a `navigate` that the guard lets through: the form's work is saved or moot. */
export const PAST_THE_GUARD = { replace: true };
