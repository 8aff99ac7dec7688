import { FlexWidget, TextWidget } from 'react-native-android-widget';
import brandMark from '../../theme/brandMark.json';

// A widget can be added before the app has ever been opened.
const BLANK_FACE = { lines: [], background: brandMark.background };

/** The widget's element tree for one face of its timeline. */
export function drawAndroidWidget({ lines, link, background } = BLANK_FACE) {
  return (
    <FlexWidget
      clickAction={link ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={{ uri: link }}
      accessibilityLabel={lines.map(({ text }) => text).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: 16,
        backgroundColor: background,
      }}
    >
      {lines.map(({ text, size, bold, color }) => (
        <TextWidget
          key={text}
          text={text}
          maxLines={2}
          truncate="END"
          style={{ color, fontSize: size, fontWeight: bold ? 'bold' : 'normal' }}
        />
      ))}
    </FlexWidget>
  );
}
