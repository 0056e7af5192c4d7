import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { DeviceScannerView } from './DeviceScannerView';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('./useCameraStartup', () => ({ useCameraStartup: () => ({}) }));

const renderCamera = (props) => {
  render(<DeviceScannerView isTorchOn={false} {...props} />);
  return CameraView.mock.lastCall[0];
};

it('requests UPC-A with the four supported formats', () => {
  expect(renderCamera().barcodeScannerSettings.barcodeTypes).toEqual(['qr', 'ean13', 'upc_a', 'code128', 'datamatrix']);
});

it.each([
  {
    code: 'an EAN-13 code with a leading zero',
    android: { type: 'upc_a', data: '036000291452', raw: '036000291452' },
    ios: { type: 'ean13', data: '036000291452' },
    expectedPayload: '0036000291452',
  },
  {
    code: 'another EAN-13 code',
    android: { type: 'ean13', data: '3017620422003', raw: '3017620422003' },
    ios: { type: 'ean13', data: '3017620422003' },
    expectedPayload: '3017620422003',
  },
  {
    code: 'a numeric Code 128, without padding',
    android: { type: 'code128', data: '0043', raw: '0043' },
    ios: { type: 'code128', data: '0043' },
    expectedPayload: '0043',
  },
  {
    code: 'a QR code whose display value differs',
    android: { type: 'qr', data: '0473000000', raw: 'tel:0473000000' },
    ios: { type: 'qr', data: 'tel:0473000000' },
    expectedPayload: 'tel:0473000000',
  },
  {
    code: 'a code without text',
    android: { type: 'datamatrix', data: 'null', raw: 'null' },
    ios: { type: 'datamatrix' },
    expectedPayload: '',
  },
])('reads the payload of $code', ({ android, ios, expectedPayload }) => {
  const onDetect = jest.fn();
  renderCamera({ onDetect }).onBarcodeScanned(Platform.select({ android, ios }));

  expect(onDetect).toHaveBeenCalledWith(expectedPayload);
});
