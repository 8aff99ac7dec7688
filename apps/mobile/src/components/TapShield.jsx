import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { overlayStyles as styles } from '../styles/overlay.styles';

const DOUBLE_TAP_MS = 400;

/**
 * Covers its parent for a moment after it appears. Otherwise the second half of a double tap would
 * press what the first half opened, such as Pay where Continue was.
 */
export function TapShield() {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // A view that draws nothing is otherwise left out on a phone.
  return raised ? <View collapsable={false} style={styles.tapShield} /> : null;
}
