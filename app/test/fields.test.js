// The pickers, which differ between the phones and which no browser test reaches.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from '../src/components/fields/DateTimeField';
import { SelectField } from '../src/components/fields/SelectField';
import { ThemeProvider } from '../src/components/ThemeProvider';
import { tap } from './support/render';

const onChange = jest.fn();
const show = (field) => render(field, { wrapper: ThemeProvider });

test.each([
  ['2027-01-06', DateField, '6 Jan 2027', new Date(2027, 2, 14, 0, 0), '2027-03-14'],
  ['22:00', TimeField, '22:00', new Date(2024, 0, 15, 6, 5), '06:05'],
])(
  'the picker opens on %s and gives wall-clock text',
  async (value, Field, shown, chosen, text) => {
    show(<Field label="Start" value={value} onChange={onChange} />);
    await tap(`Start: ${shown}`);
    const picker =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    picker.onValueChange({}, picker.value);
    picker.onValueChange({}, chosen);
    expect(onChange.mock.calls).toEqual([[value], [text]]);
  },
);

test('a select gives the chosen value alone', async () => {
  const options = [
    { value: 'day', label: 'By day' },
    { value: 'month', label: 'By month' },
  ];
  show(<SelectField label="Grouping" options={options} value="day" onChange={onChange} />);
  if (Platform.OS === 'ios') await tap('Grouping: By day');
  screen.UNSAFE_getByType(Picker).props.onValueChange('month', 1);
  expect(onChange.mock.calls).toEqual([['month']]);
});
