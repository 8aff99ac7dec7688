import { useFormat } from './useFormat';

/** Gives a function from `{start, durationMin}` to its date and times on one line. */
export function useSlotText() {
  const format = useFormat();
  return ({ start, durationMin }) =>
    `${format.date(start)} ${format.timeRange(start, durationMin)}`;
}
