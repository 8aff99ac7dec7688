import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../src/constants/routes.constants';
import { fakeApi } from '../../support/fakeApi';
import { anUnpaidHold, openTill } from '../../support/fakeTill';
import { currentRoute, renderApp } from '../../support/renderApp';

test('pays', async () => {
  const till = openTill();
  fakeApi.on('GET /reservations/:id', anUnpaidHold());
  await renderApp({ route: ROUTES.Checkout, params: { reservationId: 'reservation-1' } });
  fireEvent.press(await screen.findByTestId('checkout-pay'));
  await waitFor(() => expect(currentRoute().name).toBe(ROUTES.BookingConfirmed));
  expect(till.charges()).toEqual([18000]);
});
