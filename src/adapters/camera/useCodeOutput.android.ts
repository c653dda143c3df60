import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannedCode, Symbology } from '../../services/device/camera';

const SYMBOLOGIES = new Map<BarcodeFormat, Symbology>([
  ['ean-8', 'ean-8'],
  ['ean-13', 'ean-13'],
  ['upc-a', 'upc-a'],
  ['upc-e', 'upc-e'],
  ['itf', 'itf'],
  ['code-128', 'code-128'],
  ['code-39', 'code-39'],
  ['data-matrix', 'data-matrix'],
  ['qr-code', 'qr'],
]);
const BARCODE_FORMATS: TargetBarcodeFormat[] = [...SYMBOLOGIES.keys()].filter(format => format !== 'unknown');

/** A separate file because importing the scanner package throws on iOS, where it is not linked. */
export function useCodeOutput(onCodeScanned?: (code: ScannedCode) => void): CameraOutput {
  function reportCodes(barcodes: Barcode[]): void {
    for (const { format, rawValue } of barcodes) {
      const symbology = SYMBOLOGIES.get(format);
      if (symbology && rawValue) {
        onCodeScanned?.({ value: rawValue, symbology });
      }
    }
  }

  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: reportCodes,
    // An error concerns one frame, and the next frame is scanned regardless.
    onError: () => undefined,
  });
}
