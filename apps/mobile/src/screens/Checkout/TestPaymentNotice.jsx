import { mdiFlaskOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { useErrorText } from '../../hooks/useErrorText';
import { useServerConfig } from '../../hooks/useServerConfig';
import { checkoutStyles as styles } from '../../styles/checkout.styles';

/** Says that no real money moves and, in the demo, offers the choices of `useDemoOutcome`. */
export function TestPaymentNotice({ demoOutcome, disabled }) {
  const { t } = useTranslation('checkout');
  const errorText = useErrorText();
  const { data: config } = useServerConfig();
  if (!config?.testPayments) return null;

  return (
    <Notice
      testID="checkout-test-notice"
      icon={mdiFlaskOutline}
      title={t('test.title')}
      message={t(config.demo ? 'test.demoMessage' : 'test.message')}
    >
      {config.demo && (
        <ChoiceGroup label={t('test.choose')}>
          {demoOutcome.choices.map((choice) => (
            <ChoiceChip
              key={choice}
              testID={`demo-outcome-${choice}`}
              label={t(`test.choices.${choice}`)}
              selected={choice === demoOutcome.choice}
              disabled={disabled && choice !== demoOutcome.choice}
              onPress={() => demoOutcome.choose(choice)}
              style={styles.demoChoice}
            />
          ))}
        </ChoiceGroup>
      )}
      {demoOutcome.error && <AppText tone="bad">{errorText(demoOutcome.error)}</AppText>}
    </Notice>
  );
}
