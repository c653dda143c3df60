import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera, CameraViewProps, ScannedCode } from '../../src/services/device/camera';
import type { LocalFile } from '../../src/services/device/fileStore';
import type { PhotoPicker } from '../../src/services/device/pickers';
import { createEmitter } from '../../src/services/device/subscription';

export interface FakeCamera extends Camera {
  /** Whether an active camera view is listening for codes. */
  isScanning: () => boolean;
  /** Reports one frame that contains `code`. As on a phone, the frame is lost unless a view is scanning. */
  scanCode: (code: ScannedCode) => void;
  /** Applies to views that mount afterwards. */
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeCamera(photoPicker: PhotoPicker): FakeCamera {
  const codes = createEmitter<ScannedCode>();
  let isCameraAvailable = true;
  let scanningViewCount = 0;

  async function takePhoto(): Promise<LocalFile> {
    const [photo] = await photoPicker.pickPhotos('camera', 1);
    if (!photo) {
      throw new Error('takePhoto failed: no photo was supplied');
    }
    return photo;
  }

  function subscribeToCodes(listener: (code: ScannedCode) => void): () => void {
    const unsubscribe = codes.subscribe(listener);
    scanningViewCount += 1;
    return () => {
      scanningViewCount -= 1;
      unsubscribe();
    };
  }

  function CameraView({
    isActive,
    isTorchOn,
    onCodeScanned,
    onUnavailable,
    style,
    ref,
  }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto }), []);

    useEffect(() => {
      if (!isCameraAvailable) {
        onUnavailable();
      }
    }, [onUnavailable]);

    useEffect(
      () => (isActive && onCodeScanned && isCameraAvailable ? subscribeToCodes(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );

    return <View testID="fake-camera" style={[style, isTorchOn ? styles.torchOn : styles.torchOff]} />;
  }

  return {
    CameraView,
    isScanning: () => scanningViewCount > 0,
    scanCode: codes.emit,
    setAvailable: isAvailable => {
      isCameraAvailable = isAvailable;
    },
  };
}

const styles = StyleSheet.create({
  torchOff: { backgroundColor: '#23272E' },
  torchOn: { backgroundColor: '#4A505B' },
});
