import { TouchableRipple } from 'react-native-paper';

/** Anything that responds to a tap over its whole area, with Paper's pressed feedback. */
export function Tappable({ role = 'button', children, ...props }) {
  return (
    <TouchableRipple borderless role={role} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
