export const KAKAO_LOGIN_AVAILABLE = false;

export const requestKakaoToken = () =>
  Promise.reject(new Error('Kakao login needs the phone app.'));
