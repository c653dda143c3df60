import { renderHook } from '@testing-library/react-native';
import { useCodeOutput } from './useCodeOutput.android';

const mockUseScannerOutput = jest.fn();

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: object) => mockUseScannerOutput(options),
}));

function scanBarcode(barcode: { format: string; rawValue?: string }) {
  const onCodeScanned = jest.fn();
  renderHook(() => useCodeOutput(onCodeScanned));
  mockUseScannerOutput.mock.lastCall[0].onBarcodeScanned([barcode]);
  return onCodeScanned;
}

test('reports a barcode with its symbology', () => {
  expect(scanBarcode({ format: 'qr-code', rawValue: 'text' })).toHaveBeenCalledWith({ value: 'text', symbology: 'qr' });
});

test('ignores a barcode that has no text', () => {
  expect(scanBarcode({ format: 'data-matrix' })).not.toHaveBeenCalled();
});
