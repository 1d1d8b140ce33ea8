import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addHoursToNow, NOW } from '@tests/support/factories';

import { NativeDateTimeField } from './NativeDateTimeField';

/** Returns the properties that the platform's native picker receives. */
function openPicker(onChange = jest.fn()) {
  render(<NativeDateTimeField label="From" value={NOW} onChange={onChange} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('From').props;
  fireEvent.press(screen.getByRole('button', { name: 'From time, 09:00Z' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('shows the native picker in UTC', () => {
  expect(openPicker()).toMatchObject({ timeZoneName: 'UTC', value: new Date(NOW) });
});

it('reports the chosen time as a timestamp', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date(addHoursToNow(2)));

  expect(onChange).toHaveBeenCalledWith(addHoursToNow(2));
});
