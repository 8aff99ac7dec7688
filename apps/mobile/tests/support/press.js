import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this test id, and presses it. */
export async function press(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}
