import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './fileStore';

export type Symbology = 'ean-8' | 'ean-13' | 'upc-a' | 'upc-e' | 'itf' | 'code-128' | 'code-39' | 'data-matrix' | 'qr';

export interface ScannedCode {
  value: string;
  symbology: Symbology;
}

export interface CameraHandle {
  /** Resolves to a JPEG of at most `MAX_PHOTO_BYTES`. */
  takePhoto: () => Promise<LocalFile>;
}

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn?: boolean;
  /** Called for every frame that contains a code, so the caller deduplicates. */
  onCodeScanned?: (code: ScannedCode) => void;
  /** Called when the device has no back camera or the camera fails. */
  onUnavailable: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<CameraHandle>;
}

export interface Camera {
  /** Mount it only after the camera permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
