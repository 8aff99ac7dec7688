import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import brandMark from '../theme/brandMark.json';

/** A flag and ball on a screen. The app icon and splash are drawn from the same shapes. */
export function BrandMark({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={brandMark.viewBox}>
        {brandMark.shapes.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
