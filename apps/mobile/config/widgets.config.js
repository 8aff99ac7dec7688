const text = require('../src/locales/ko/widget.json');
const { name } = require('../src/platform/widget/identity.json');

const ANDROID_SHORTEST_PERIOD_MS = 30 * 60_000;

/** The config plugins that generate the home screen widget, one for each platform. */
module.exports = (appId) => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widget`,
      groupIdentifier: `group.${appId}`,
      widgets: [
        {
          name,
          displayName: text.title,
          description: text.description,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          name,
          label: text.title,
          description: text.description,
          minWidth: '180dp',
          minHeight: '110dp',
          targetCellWidth: 3,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: ANDROID_SHORTEST_PERIOD_MS,
        },
      ],
    },
  ],
];
