import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export const createFakeScanner = () => ({
  ScannerView: (props) => <View testID="scanner-view" {...props} />,
  /** Waits for the scanner to open, then detects `value` in two consecutive frames, as a camera does. */
  scanCode: async (value) => {
    const { onDetect } = (await screen.findByTestId('scanner-view')).props;
    await act(async () => {
      onDetect(value);
      onDetect(value);
    });
  },
});
