import { fireEvent, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
import { CrashGuard } from '../../src/components/CrashGuard';
import { renderInApp } from '../support/renderApp';

test('a screen that throws gives way to a notice, from which it can be opened again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Screen() {
    if (broken) throw new Error('broken screen');
    return <AppText>working</AppText>;
  }
  await renderInApp(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: '다시 열기' }));
  expect(screen.getByText('working')).toBeOnTheScreen();
});
