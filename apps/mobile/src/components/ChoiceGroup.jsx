import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles';

/** A wrapping row of `ChoiceChip`s; `label` names the group for a screen reader. */
export function ChoiceGroup({ label, style, ...props }) {
  return (
    <View role="radiogroup" aria-label={label} style={[layoutStyles.wrap, style]} {...props} />
  );
}
