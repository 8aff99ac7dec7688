import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useErrorText } from '../../hooks/useErrorText';
import { roundEdits } from '../../hooks/useRoundEdits';

/** Why the server refused a round, with the two ways out other than editing it. */
export function RefusalNotice({ round, onDiscarded }) {
  const { t } = useTranslation('scorecard');
  const errorText = useErrorText('scorecard');
  const [asking, setAsking] = useState(false);

  return (
    <Notice tone="bad" title={t('badge.refused')} message={errorText({ code: round.refusal })}>
      <Button
        variant="secondary"
        label={t('standing.sendAgain')}
        onPress={() => roundEdits.sendAgain(round)}
      />
      <Button variant="secondary" label={t('standing.discard')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('standing.discardQuestion')}
        message={t('standing.discardMessage')}
        confirmLabel={t('standing.discard')}
        onDismiss={() => setAsking(false)}
        onConfirm={() => {
          onDiscarded();
          roundEdits.discard(round);
        }}
      />
    </Notice>
  );
}
