// Values are wall-clock text, `YYYY-MM-DD` or `HH:mm`. The pickers want a Date in the phone's own
// zone, so one is built at noon or in mid-January, where no clock change can shift it.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { formatDate } from '../../i18n/time';
import { bindable } from './bindable';
import { ButtonField } from './ButtonField';
import { WheelField } from './WheelField';

const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    toDate: (date) => new Date(`${date}T12:00:00`),
    toText: (date) => formatDate(date, 'd MMM yyyy'),
  },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    toDate: (time) => new Date(`2024-01-15T${time}:00`),
    toText: (time) => time,
  },
};

function PickerField({ mode, value, onChange, max, ...frame }) {
  const { icon, pattern, toDate, toText } = MODES[mode];
  const field = { ...frame, icon, text: value && toText(value) };
  const picker = {
    mode,
    value: value ? toDate(value) : new Date(),
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (event, chosen) => onChange(format(chosen, pattern)),
  };

  if (Platform.OS === 'android') {
    const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    return <ButtonField {...field} onPress={open} />;
  }
  // On iOS only the locale can ask for a 24-hour wheel.
  return (
    <WheelField {...field}>
      <DateTimePicker {...picker} display="spinner" locale="en-GB" />
    </WheelField>
  );
}

export const DateField = bindable((props) => <PickerField mode="date" {...props} />);

export const TimeField = bindable((props) => <PickerField mode="time" {...props} />);
