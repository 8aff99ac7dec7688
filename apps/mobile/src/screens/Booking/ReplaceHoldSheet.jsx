import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { bayNameOf } from '../../helpers/bookingTimes.helper';
import { useOnline } from '../../hooks/useOnline';
import { useSlotText } from '../../hooks/useSlotText';

/** Asks whether a new choice corrects the player's unpaid hold or comes in addition to it. */
export function ReplaceHoldSheet({ earlier, choice, bays, onReplace, onKeepBoth, onDismiss }) {
  const { t } = useTranslation('booking');
  const slotText = useSlotText();
  const online = useOnline();

  const row = (caption, slot) => (
    <DetailRow caption={caption} value={slotText(slot)}>
      <AppText>{`${bayNameOf(bays, slot.bayId) ?? t('bay.any')} · ${t('common:players', { count: slot.players })}`}</AppText>
    </DetailRow>
  );

  return (
    <BottomSheet visible title={t('replace.title')} onDismiss={onDismiss}>
      {row(t('replace.earlier'), earlier)}
      {row(t('replace.chosen'), choice)}
      <Button
        testID="hold-replace"
        label={t('replace.replace')}
        disabled={!online}
        onPress={onReplace}
      />
      {onKeepBoth && (
        <Button
          testID="hold-keep-both"
          variant="secondary"
          label={t('replace.keepBoth')}
          disabled={!online}
          onPress={onKeepBoth}
        />
      )}
    </BottomSheet>
  );
}
