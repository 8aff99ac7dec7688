import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

// The directive turns this function into text that the widget extension runs by itself. It sees
// its props and @expo/ui, and nothing else of the app. Until the app first opens, props are empty.
export function IosWidgetFace({ lines = [], link, background = 'black' }) {
  'widget';

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: 1000, alignment: 'leading' }),
        containerBackground(background, 'widget'),
        ...(link ? [widgetURL(link)] : []),
      ]}
    >
      {lines.map(({ text, size, bold, color }) => (
        <Text
          key={text}
          modifiers={[
            font({ size, weight: bold ? 'bold' : 'regular' }),
            foregroundStyle(color),
            minimumScaleFactor(0.7),
          ]}
        >
          {text}
        </Text>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}
