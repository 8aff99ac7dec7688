import { View } from 'react-native';
import { stateStyles as styles } from '../styles/states.styles';

/** A grey block where content will be. */
export function Skeleton({ width = '100%', height = 18, style }) {
  return <View style={[styles.bone, { width, height }, style]} />;
}
