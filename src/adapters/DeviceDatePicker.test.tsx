import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

// Both platforms return the selected day at the local time of day of the `value` prop.
const SELECTED_DATE = new Date(2027, 0, 5);
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime() } };

const onSelect = jest.fn();
const onCancel = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(<DeviceDatePicker date="2027-01-07" onSelect={onSelect} onCancel={onCancel} />);
});

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the dialog at local midnight of the date', () => {
    expect(getDialogOptions().value).toEqual(new Date(2027, 0, 7));
  });

  it('reports the selected local date', () => {
    getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('cancels when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    screen.rerender(<DeviceDatePicker date="2027-01-07" onSelect={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  const changeCalendarDate = () =>
    fireEvent(screen.getByTestId('calendar'), 'valueChange', CHANGE_EVENT, SELECTED_DATE);

  it('reports nothing before OK', () => {
    changeCalendarDate();

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('reports the selected local date on OK', () => {
    changeCalendarDate();
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('reports the initial date on OK without a change', () => {
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(onSelect).toHaveBeenCalledWith('2027-01-07');
  });

  it('cancels on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
