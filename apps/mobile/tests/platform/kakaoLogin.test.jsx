import { initializeKakaoSDK } from '@react-native-kakao/core';
import { login } from '@react-native-kakao/user';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { deferred, fakeApi } from '../support/fakeApi';
import { aConfig } from '../support/records';
import { renderApp, settle } from '../support/renderApp';

jest.mock('../../src/platform/appInfo', () => ({
  ...jest.requireActual('../../src/platform/appInfo'),
  appExtra: { kakaoAppKey: 'native-app-key' },
}));

const kakaoError = (code) => Object.assign(new Error(code), { code });

async function tapKakao(times = 1) {
  fakeApi.on('GET /config', aConfig({ demo: false, kakaoSignIn: 'real' }));
  await renderApp({ user: null });
  await act(async () => {
    for (let tap = 0; tap < times; tap += 1) fireEvent.press(screen.getByTestId('signin-kakao'));
  });
  await settle();
}

const tokensSent = () => fakeApi.calls('POST /auth/kakao').map(({ body }) => body.accessToken);

beforeEach(() => login.mockReset());

test('acceptance check 12: five quick taps open Kakao once, and its token signs in', async () => {
  const kakao = deferred();
  login.mockReturnValue(kakao.promise);
  await tapKakao(5);
  expect(screen.getByTestId('signin-email')).toBeDisabled();
  kakao.resolve({ accessToken: 'from-kakao' });

  await screen.findByTestId('home-book');
  expect(initializeKakaoSDK).toHaveBeenCalledWith('native-app-key');
  expect(login).toHaveBeenCalledTimes(1);
  expect(tokensSent()).toEqual(['from-kakao']);
});

test.each(['Cancelled', 'AccessDenied'])('backing out (%s) is not an error', async (code) => {
  login.mockRejectedValue(kakaoError(code));
  await tapKakao();

  expect(login).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('signin-kakao')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(tokensSent()).toEqual([]);
});

test('when KakaoTalk fails, the Kakao account page is tried', async () => {
  login.mockRejectedValueOnce(kakaoError('Unknown')).mockResolvedValue({ accessToken: 'by-web' });
  await tapKakao();

  await screen.findByTestId('home-book');
  expect(login).toHaveBeenLastCalledWith({ useKakaoAccountLogin: true });
  expect(tokensSent()).toEqual(['by-web']);
});

test('when both fail, the player is told and can try again', async () => {
  login.mockRejectedValue(kakaoError('Misconfigured'));
  await tapKakao();

  expect(await screen.findByRole('alert')).toHaveTextContent(/카카오 로그인을 마치지 못했어요/);
  expect(screen.getByTestId('signin-kakao')).toBeEnabled();
});
