import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannedCode, Symbology } from '../../services/device/camera';

// AVFoundation has no UPC-A type; it reports those codes as EAN-13 with a leading zero.
const SYMBOLOGIES = new Map<ScannedObjectType, Symbology>([
  ['ean-8', 'ean-8'],
  ['ean-13', 'ean-13'],
  ['upc-e', 'upc-e'],
  ['itf-14', 'itf'],
  ['interleaved-2-of-5', 'itf'],
  ['code-128', 'code-128'],
  ['code-39', 'code-39'],
  ['data-matrix', 'data-matrix'],
  ['qr', 'qr'],
]);
const OBJECT_TYPES = [...SYMBOLOGIES.keys()];

/** The iOS implementation, on AVFoundation. Android resolves `useCodeOutput.android.ts`. */
export function useCodeOutput(onCodeScanned?: (code: ScannedCode) => void): CameraOutput {
  function reportCodes(objects: ScannedObject[]): void {
    for (const { type, value } of objects.filter(isScannedCode)) {
      const symbology = SYMBOLOGIES.get(type);
      if (symbology && value) {
        onCodeScanned?.({ value, symbology });
      }
    }
  }

  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: reportCodes });
}
