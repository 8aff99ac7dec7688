import { useTranslation } from 'react-i18next';
import { addMinutes, koreanTime } from '@screen-park-golf/domain/time';

const DAY = {
  timeZone: 'Asia/Seoul',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  weekday: 'short',
};

/** `t`, with formatters in the same language. Times are Korean time wherever the browser is. */
export function useWords() {
  const { t } = useTranslation();
  // A bare date parses as UTC midnight, which is the same date in Korea.
  const date = (when) => t('format.date', { when: new Date(when), formatParams: { when: DAY } });
  const hours = ({ start, durationMin }) =>
    t('format.times', { from: koreanTime(start), to: koreanTime(addMinutes(start, durationMin)) });

  return {
    t,
    date,
    hours,
    dateTime: (when) => `${date(when)} ${koreanTime(when)}`,
    slot: (booking) => `${date(booking.start)} ${hours(booking)}`,
    won: (amount) => t('format.won', { amount }),
    player: (nickname) => nickname ?? t('noNickname'),
    /** A select's options, each labelled by its value's key in a group. */
    options: (group, values) => values.map((value) => ({ value, label: t(`${group}.${value}`) })),
    /** Why a payment failed or a refund was made. A gateway may give a reason of its own. */
    reason: (code) => code && t(`reasons.${code}`, { defaultValue: code }),
    /** Why a call failed, from the `code` of what `http` rejected with. */
    failure: (error) =>
      t([`errors.${error.problem ?? error.code}`, `errors.${error.code}`, 'errors.unknown']),
  };
}
