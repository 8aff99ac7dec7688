import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles';
import { palette } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption over a value, or over any children. */
export function DetailRow({ caption, value, icon, children, ...props }) {
  return (
    <View style={layoutStyles.row} {...props}>
      {icon && <Icon path={icon} color={palette.textMuted} />}
      <View style={layoutStyles.grow}>
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
        {value != null && <AppText variant="strong">{value}</AppText>}
        {children}
      </View>
    </View>
  );
}
