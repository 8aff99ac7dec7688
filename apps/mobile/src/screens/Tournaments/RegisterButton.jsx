import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ROUTES } from '../../constants/routes.constants';
import { useEnter } from '../../hooks/useEntry';
import { useOnline } from '../../hooks/useOnline';
import { useToast } from '../../hooks/useToast';
import { ActionTrouble } from './ActionTrouble';

/** Registers, or leads to paying for a place that is or will be `held`. */
export function RegisterButton({ tournament, held }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const toast = useToast();
  const online = useOnline();
  const enter = useEnter(tournament);
  const { feeKRW } = held ? tournament.myEntry : tournament;

  const openCheckout = () =>
    navigation.navigate(ROUTES.EntryCheckout, { tournamentId: tournament.id });

  function showEntry({ status }) {
    if (status === 'registered') toast(t('registered'));
    else openCheckout();
  }

  return (
    <>
      <ActionTrouble error={!held && enter.error} />
      <Button
        testID="tournament-register"
        label={t(held ? 'detail.continuePayment' : 'detail.register')}
        amount={feeKRW || null}
        busy={enter.isPending}
        busyLabel={t('detail.registering')}
        disabled={!online}
        onPress={held ? openCheckout : () => enter.mutate(undefined, { onSuccess: showEntry })}
      />
    </>
  );
}
