import { act, fireEvent, screen } from '@testing-library/react-native';
import { deferred, fakeApi } from '../../support/fakeApi';
import { aUser } from '../../support/records';
import { renderApp } from '../../support/renderApp';

test('acceptance check 12: five quick taps on Kakao make one attempt', async () => {
  const answer = deferred();
  fakeApi.on('POST /auth/kakao', answer.promise);
  await renderApp({ user: null });

  const kakao = screen.getByTestId('signin-kakao');
  await act(async () => {
    for (let tap = 0; tap < 5; tap += 1) fireEvent.press(kakao);
  });

  expect(kakao).toBeDisabled();
  expect(screen.getByTestId('signin-email')).toBeDisabled();
  answer.resolve({ token: 'token-1', user: aUser() });
  expect(await screen.findByTestId('home-book')).toBeOnTheScreen();
  expect(fakeApi.calls('POST /auth/kakao')).toHaveLength(1);
});
