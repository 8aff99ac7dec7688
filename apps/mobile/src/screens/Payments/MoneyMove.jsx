import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountLine } from '../../components/AmountLine';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import { layoutStyles } from '../../styles/layout.styles';

const STATE_TONES = {
  charged: 'good',
  checking: 'waiting',
  refunded: 'info',
  refunding: 'waiting',
};

/** One charge or refund from `moneyMoves`, with its time and state. */
export function MoneyMove({ move }) {
  const { t } = useTranslation('payments');

  return (
    <View testID="money-move" style={layoutStyles.tightStack}>
      <AmountLine label={move.label} amountKRW={move.amountKRW} />
      <View style={layoutStyles.rowBetween}>
        <AppText variant="caption" tone="muted">
          {move.when}
        </AppText>
        <StatusBadge tone={STATE_TONES[move.state]} label={t(`state.${move.state}`)} />
      </View>
    </View>
  );
}
