import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useErrorText } from '../../hooks/useErrorText';
import { useOnline } from '../../hooks/useOnline';

/** Beside a button that needs the server: why it is disabled, or why its last try failed. */
export function ActionTrouble({ error }) {
  const { t } = useTranslation();
  const errorText = useErrorText('tournaments');

  if (!useOnline()) {
    return (
      <AppText center variant="label" tone="bad">
        {t('needsConnection')}
      </AppText>
    );
  }
  return error ? <Notice tone="bad" message={errorText(error)} /> : null;
}
