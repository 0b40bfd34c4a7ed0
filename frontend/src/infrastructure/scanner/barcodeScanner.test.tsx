import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { barcodeScanner } from './barcodeScanner';

// Each output hook returns its options, so a test can invoke the callbacks that the camera holds.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: async () => true },
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

function renderCamera() {
  const props = { onBarcode: jest.fn(), onError: jest.fn() };
  render(<barcodeScanner.CameraView {...props} />);
  return props;
}

function scanFrame(values) {
  const [output] = screen.root.props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned(values.map(value => ({ value })));
  } else {
    output.onBarcodeScanned(values.map(rawValue => ({ rawValue })));
  }
}

test('reports each decoded barcode in a frame', () => {
  const { onBarcode } = renderCamera();
  scanFrame([undefined, '9780141439518']);

  expect(onBarcode.mock.calls).toEqual([['9780141439518']]);
});

test('reports a camera failure', () => {
  const { onError } = renderCamera();
  fireEvent(screen.root, 'error', new Error('No camera'));

  expect(onError).toHaveBeenCalled();
});

test.each([
  ['not-determined', true],
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])(
  'a permission request in status %s resolves with %s',
  async (status, expectedResult) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await barcodeScanner.requestPermission()).toBe(expectedResult);
  },
);
