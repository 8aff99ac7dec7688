import { appExtra } from './appInfo';

/** Whether this build can run Kakao's own login. */
export const KAKAO_LOGIN_AVAILABLE = Boolean(appExtra.kakaoAppKey);

const backedOut = (error) => ['Cancelled', 'AccessDenied'].includes(error.code);

/** Resolves to a Kakao access token, or to null when the player backed out. */
export async function requestKakaoToken() {
  // Loaded on first use: most launches never see the sign-in page.
  const { initializeKakaoSDK } = require('@react-native-kakao/core');
  const { login } = require('@react-native-kakao/user');
  await initializeKakaoSDK(appExtra.kakaoAppKey);

  try {
    const { accessToken } = await login().catch((error) => {
      if (backedOut(error)) throw error;
      // KakaoTalk may be installed but not signed in; the account page works regardless.
      return login({ useKakaoAccountLogin: true });
    });
    return accessToken;
  } catch (error) {
    if (backedOut(error)) return null;
    throw error;
  }
}
