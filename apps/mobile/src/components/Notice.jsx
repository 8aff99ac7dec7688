import { mdiAlertCircle, mdiCheckCircle, mdiClockOutline, mdiInformationOutline } from '@mdi/js';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles';
import { surfaceStyles as styles } from '../styles/surfaces.styles';
import { tones } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  good: mdiCheckCircle,
  waiting: mdiClockOutline,
  bad: mdiAlertCircle,
};

/** A tinted band that says how something stands. Children are actions under the text. */
export function Notice({ tone = 'info', title, message, icon, style, children, ...props }) {
  const { text, tint } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]} {...props}>
      <View accessible role={tone === 'bad' ? 'alert' : undefined} style={styles.noticeLine}>
        <Icon path={icon ?? ICONS[tone]} color={text} />
        <View style={[layoutStyles.grow, layoutStyles.tightStack]}>
          {title ? (
            <AppText variant="strong" style={{ color: text }}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
