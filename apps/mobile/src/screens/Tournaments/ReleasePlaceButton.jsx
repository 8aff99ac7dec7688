import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useReleasePlace } from '../../hooks/useEntry';
import { useErrorText } from '../../hooks/useErrorText';
import { useOnline } from '../../hooks/useOnline';
import { useToast } from '../../hooks/useToast';

/** Gives up a place that is held and not yet paid for. It costs nothing, so nothing is asked. */
export function ReleasePlaceButton({ tournament }) {
  const { t } = useTranslation('tournaments');
  const errorText = useErrorText('tournaments');
  const toast = useToast();
  const online = useOnline();
  const release = useReleasePlace(tournament);

  const tellOutcome = ({ status }) =>
    toast(t(status === 'registered' ? 'registered' : 'release.done'));

  return (
    <Button
      testID="tournament-release"
      variant="secondary"
      label={t('release.action')}
      busy={release.isPending}
      disabled={!online}
      onPress={() => release.mutateAsync().then(tellOutcome, (error) => toast(errorText(error)))}
    />
  );
}
