import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { koreanDate, koreanInstant } from '@screen-park-golf/domain/time';
import { Platform } from 'react-native';
import { palette } from '../theme/tokens';

const NOON_MINUTES = 12 * 60;

const noonOf = (date) => new Date(koreanInstant(date, NOON_MINUTES));

/** The picker's own props for `YYYY-MM-DD` dates, which are Korean wherever the phone is. */
const nativeProps = ({ date, min, max, onChange }) => ({
  mode: 'date',
  timeZoneName: 'Asia/Seoul',
  value: noonOf(date),
  minimumDate: noonOf(min),
  maximumDate: noonOf(max),
  onValueChange: (event, picked) => onChange(koreanDate(picked)),
});

/** Opens Android's date dialog. Null elsewhere, where `DatePicker` is drawn in a sheet instead. */
export const openDateDialog =
  Platform.OS === 'android' ? (range) => DateTimePickerAndroid.open(nativeProps(range)) : null;

export function DatePicker({ label, language, ...range }) {
  return (
    <DateTimePicker
      testID="date-picker"
      accessibilityLabel={label}
      display="inline"
      locale={language}
      themeVariant="light"
      accentColor={palette.accentText}
      {...nativeProps(range)}
    />
  );
}
