const mapsConfig = require('./config/maps.config');
const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'kr.screenparkgolf.app';

module.exports = () => {
  const maps = mapsConfig(process.env);

  return {
    name: '스크린 파크골프',
    slug: 'screen-park-golf',
    scheme: 'screenparkgolf',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: APP_ID, infoPlist: maps.infoPlist },
    android: { package: APP_ID },
    web: { output: 'single', lang: 'ko' },
    experiments: { baseUrl: '/app' },
    plugins: [
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-build-properties', { android: { manifestQueries: maps.androidQueries } }],
      ...maps.plugins,
    ],
    extra: { appId: APP_ID, ...maps.extra },
  };
};
