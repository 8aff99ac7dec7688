const { schemesToDeclare } = require('@screen-park-golf/domain/directions');

const LOCATION_PROMPT = '가까운 매장을 찾아 드리려고 위치를 사용합니다. 위치는 저장하지 않습니다.';

/** The native settings behind the Map and Directions. */
module.exports = (env) => ({
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: env.ANDROID_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  infoPlist: { LSApplicationQueriesSchemes: schemesToDeclare('ios') },
  androidQueries: {
    intent: schemesToDeclare('android').map((scheme) => ({ action: 'VIEW', data: { scheme } })),
  },
  extra: { hasAndroidMapsKey: Boolean(env.ANDROID_MAPS_API_KEY) },
});
