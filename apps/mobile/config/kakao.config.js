/** What Kakao login adds to the native configuration. Without a key, it is left out. */
module.exports = ({ KAKAO_NATIVE_APP_KEY: nativeAppKey }) => ({
  // The SDK is linked with or without a key, and only Kakao's own repository has it.
  mavenRepos: ['https://devrepo.kakao.com/nexus/content/groups/public/'],
  extra: { kakaoAppKey: nativeAppKey },
  plugins: nativeAppKey
    ? [
        [
          '@react-native-kakao/core',
          {
            nativeAppKey,
            android: { authCodeHandlerActivity: true },
            ios: { handleKakaoOpenUrl: true },
          },
        ],
      ]
    : [],
});
