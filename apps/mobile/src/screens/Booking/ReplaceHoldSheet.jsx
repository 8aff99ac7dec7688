import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { useOnline } from '../../hooks/useOnline';
import { useSlotText } from '../../hooks/useSlotText';

/** Asks whether a new choice corrects the player's unpaid hold or comes in addition to it. */
export function ReplaceHoldSheet({ earlier, choice, onReplace, onKeepBoth, onDismiss }) {
  const { t } = useTranslation('booking');
  const slotText = useSlotText();
  const online = useOnline();
  const describe = (slot) => `${slotText(slot)} · ${t('common:players', { count: slot.players })}`;

  return (
    <BottomSheet visible title={t('replace.title')} onDismiss={onDismiss}>
      <DetailRow caption={t('replace.earlier')} value={describe(earlier)} />
      <DetailRow caption={t('replace.chosen')} value={describe(choice)} />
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
