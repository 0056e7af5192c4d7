import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

/** `selectDate` waits until the picker is open, then selects a `YYYY-MM-DD` date. */
export const createFakeDatePicker = () => ({
  DatePicker: (props) => <View testID="date-picker" {...props} />,
  selectDate: async (date) => {
    const picker = await screen.findByTestId('date-picker');
    await act(async () => picker.props.onSelect(date));
  },
});
