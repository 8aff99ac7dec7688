import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';

export const checkoutStyles = StyleSheet.create({
  amount: { marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
  actions: { gap: space.sm },
  demoChoice: { flexGrow: 1 },
});
