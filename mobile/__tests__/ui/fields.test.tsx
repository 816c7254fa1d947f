import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { renderScreen } from '../support/renderScreen';

beforeEach(() => jest.setSystemTime(new Date('2027-01-07T12:00:00Z')));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Picks an instant as each platform does, and returns what the picker was opened with. */
function pick(field, instant) {
  press(field);
  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(instant)));
  if (isIos) press('Done');
  return picker;
}

test('a date is picked on the calendar of Saarland', () => {
  const onChange = jest.fn();
  renderScreen(<DateField label="Start" value="2027-06-01" onChange={onChange} />);
  const picker = pick('Start: Tue 1 Jun', '2027-06-11T22:30:00Z');
  expect(picker).toMatchObject({
    timeZoneName: 'Europe/Berlin',
    value: new Date('2027-06-01T10:00:00Z'),
  });
  expect(onChange.mock.calls).toEqual([['2027-06-12']]);
});

test('an empty date opens on the first day allowed', () => {
  renderScreen(<DateField label="End" value={null} min="2027-02-01" onChange={jest.fn()} />);
  expect(pick('End: Date', '2027-02-02T11:00:00Z')).toMatchObject({
    value: new Date('2027-02-01T11:00:00Z'),
    minimumDate: new Date('2027-01-31T23:00:00Z'),
  });
});

test('a time is kept as picked, even one that the day of picking skips', () => {
  const onChange = jest.fn();
  renderScreen(<TimeField label="Start" value="19:00" onChange={onChange} />);
  const picker = pick('Start: 19:00', '2027-03-28T02:30:00Z');
  expect([picker.timeZoneName, picker.value.getUTCHours()]).toEqual(['UTC', 19]);
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test('the counter measures as the server does', () => {
  renderScreen(<TextField label="Note" limit={2} value=" 🎲🎲🎲 " />);
  expect(screen.getByText('3/2')).toBeOnTheScreen();
});

test('a password can be shown', () => {
  renderScreen(<TextField label="Password" password value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a form’s field keeps what was typed and words its error', async () => {
  function Form() {
    const resolver = () => ({ values: {}, errors: { title: { message: 'too_long:80' } } });
    const { control } = useForm({ mode: 'onChange', resolver });
    return <FormTextField control={control} name="title" label="Title" />;
  }
  renderScreen(<Form />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Jazz');
  expect(await screen.findByRole('alert')).toHaveTextContent(/ 80/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Jazz');
});
