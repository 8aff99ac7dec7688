import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../src/constants/routes.constants';
import { at, holdsSent, openBooking, serveBays, tap } from '../../support/fakeBays';
import { aReservation } from '../../support/records';
import { currentRoute } from '../../support/renderApp';

async function openChange(overrides) {
  serveBays({ reservations: [aReservation({ bayId: 'bay-2', players: 3, ...overrides })] });
  await openBooking({ changeOf: 'reservation-1' });
}

test('opens on its own values, and shows the difference of each change', async () => {
  await openChange();

  expect(await screen.findByTestId('slot-1400')).toBeChecked();
  expect(screen.getByTestId('booking-bay')).toHaveTextContent(/2번 타석/);
  expect(screen.getByTestId('booking-continue')).toBeDisabled();
  await tap('duration-120');
  expect(screen.getByText('6,000원 추가 결제')).toBeOnTheScreen();
  await tap('duration-60');
  expect(screen.getByText('6,000원 환불')).toBeOnTheScreen();
});

test('may move onto its own time, and goes to the review with no request', async () => {
  await openChange();
  await tap('slot-1430');
  expect(screen.getByText('추가 요금 없음')).toBeOnTheScreen();
  await tap('booking-continue');

  expect(currentRoute()).toEqual({
    name: ROUTES.ChangeReview,
    params: {
      reservationId: 'reservation-1',
      bayId: 'bay-2',
      start: at('14:30'),
      durationMin: 90,
      players: 3,
    },
  });
  expect(holdsSent()).toHaveLength(0);
});

test.each([
  ['under two hours ahead', { start: at('11:30', '2027-01-06') }],
  ['once cancelled', { status: 'cancelled', cancelReason: 'player' }],
])('is refused %s', async (_, overrides) => {
  await openChange(overrides);

  expect(await screen.findByText('이 예약은 변경할 수 없어요')).toBeOnTheScreen();
});
