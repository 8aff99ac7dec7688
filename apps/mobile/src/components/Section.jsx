import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles';
import { surfaceStyles as styles } from '../styles/surfaces.styles';
import { AppText } from './AppText';
import { Button } from './Button';

/** A heading over its content, with an optional link at the right. */
export function Section({ title, actionLabel, onAction, style, children, ...props }) {
  return (
    <View style={[styles.section, style]} {...props}>
      <View style={layoutStyles.rowBetween}>
        <AppText variant="subheading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {actionLabel && (
          <Button
            compact
            variant="text"
            label={actionLabel}
            onPress={onAction}
            style={styles.sectionAction}
          />
        )}
      </View>
      {children}
    </View>
  );
}
