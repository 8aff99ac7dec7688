import { View } from 'react-native';
import { stateStyles as styles } from '../styles/states.styles';
import { palette } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Says why there is nothing to show, and offers the next step. */
export function EmptyView({ icon, title, message, actionLabel, onAction, style, ...props }) {
  return (
    <View style={[styles.message, style]} {...props}>
      {icon && (
        <View style={styles.emblem}>
          <Icon path={icon} size={32} color={palette.accentText} />
        </View>
      )}
      <AppText variant="subheading" center>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" center>
          {message}
        </AppText>
      ) : null}
      {actionLabel && (
        <Button compact label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}
