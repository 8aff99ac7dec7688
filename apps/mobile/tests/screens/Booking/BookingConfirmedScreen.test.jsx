import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Share } from 'react-native';
import { ROUTES } from '../../../src/constants/routes.constants';
import { setOnline } from '../../support/device';
import { at, holdsSent, serveBays, tap, tapNamed } from '../../support/fakeBays';
import { anUnpaidHold } from '../../support/fakeTill';
import { aReservation } from '../../support/records';
import { currentRoute, renderApp } from '../../support/renderApp';

const FOUR_BAYS = [1, 2, 3, 4].map((n) => ({
  id: `bay-${n}`,
  name: `${n}번 타석`,
  status: 'open',
}));

async function openConfirmation(reservations = [aReservation()], venue) {
  const bays = serveBays({ reservations, ...venue });
  await renderApp({ route: ROUTES.BookingConfirmed, params: { reservationId: 'reservation-1' } });
  return bays;
}

test('shows the code and the recap with a success haptic, then leads to Upcoming', async () => {
  await openConfirmation();

  expect(await screen.findByTestId('booking-code')).toHaveTextContent('482 913');
  expect(screen.getByText('1번 타석 · 1시간 30분 · 2명')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(await screen.findByTestId('directions-go')).toBeOnTheScreen();
  await tap('confirmed-done');
  expect(await screen.findByTestId('reservations-upcoming')).toBeSelected();
});

test('an old link to a cancelled booking opens its detail instead', async () => {
  await openConfirmation([aReservation({ status: 'cancelled', cancelReason: 'player' })]);

  await waitFor(() => expect(currentRoute().name).toBe(ROUTES.ReservationDetail));
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('an organiser is led on to the bay that is still unpaid', async () => {
  await openConfirmation([aReservation(), anUnpaidHold({ id: 'second', bayId: 'bay-2' })]);
  await tap('confirmed-pay-next');

  expect(currentRoute()).toEqual({ name: ROUTES.Checkout, params: { reservationId: 'second' } });
});

describe('another bay at this time', () => {
  test('offers the closest free bay, and holds it for its own players', async () => {
    const bays = await openConfirmation([aReservation({ bayId: 'bay-4' })], { bays: FOUR_BAYS });
    bays.take(['bay-3'], at('15:00'));
    await tap('another-bay');

    expect(await screen.findByRole('radio', { name: /2번 타석/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /4번 타석/ })).toHaveTextContent(/내 예약/);
    await tapNamed('radio', '3명');
    await tap('another-bay-hold');

    await waitFor(() => expect(currentRoute().params).toEqual({ reservationId: 'hold-1' }));
    expect(holdsSent()[0].body).toEqual({
      bayId: 'bay-2',
      start: at('14:00'),
      durationMin: 90,
      players: 3,
    });
  });

  test('says so when the last one has just gone', async () => {
    const bays = await openConfirmation();
    await tap('another-bay');
    await screen.findByTestId('another-bay-hold');
    bays.take(['bay-2'], at('14:00'));
    await tap('another-bay-hold');

    expect(await screen.findByText('이 시간에는 비어 있는 타석이 더 없어요.')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await openConfirmation();
    await screen.findByTestId('another-bay');
    await setOnline(false);

    expect(screen.getByTestId('another-bay')).toBeDisabled();
  });
});

test('book again opens the same time a week later', async () => {
  await openConfirmation();
  await tap('book-again');

  expect(await screen.findByTestId('slot-1400')).toBeChecked();
  expect(screen.getByTestId('date-2027-01-15')).toBeChecked();
  expect(screen.getByTestId('duration-90')).toBeChecked();
});

test("the group's message has every paid bay of that time, each share and the way there", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openConfirmation([
    aReservation({ bayId: 'bay-10', bayName: '10번 타석', players: 4 }),
    aReservation({ id: 'beside', bayId: 'bay-2', bayName: '2번 타석', players: 3 }),
    aReservation({ id: 'later', start: at('17:00') }),
    anUnpaidHold({ id: 'unpaid' }),
  ]);
  await screen.findByTestId('confirmed-pay-next');
  await tap('share-with-group');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    '[스크린 파크골프] 시청점 예약 안내',
    '일시: 1월 8일 (금) 오후 2:00 ~ 오후 3:30',
    '타석: 2번 타석, 10번 타석',
    '요금: 1인 5,143원 (7명, 모두 36,000원)',
    '주소: 서울 중구 세종대로 110',
    expect.stringMatching(/^길찾기: https:\/\/map\.kakao\.com\/.*37\.5665/),
  ]);
});
