import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/device/camera';
import type { LocalFile } from '../../services/device/fileStore';
import { compressPhoto } from '../compressPhoto';
import { useCodeOutput } from './useCodeOutput';

async function capturePhoto(photoOutput: CameraPhotoOutput): Promise<LocalFile> {
  const photo = await photoOutput.capturePhoto({}, {});
  try {
    return await compressPhoto(await photo.toImageAsync());
  } finally {
    photo.dispose();
  }
}

/** Undefined while loading and null without a back camera. The library's useCameraDevice conflates the two. */
function useBackCamera(): CameraDevice | null | undefined {
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory => setDevice(factory.getDefaultCamera('back') ?? null))
      .catch(() => setDevice(null));
  }, []);
  return device;
}

export function VisionCameraView(props: CameraViewProps): ReactElement {
  const { isActive, isTorchOn, onCodeScanned, onUnavailable, style, ref } = props;
  const device = useBackCamera();
  const codeOutput = useCodeOutput(onCodeScanned);
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3 });
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({ takePhoto: () => capturePhoto(photoOutput) }), [photoOutput]);

  useEffect(() => {
    if (device === null) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  if (!device) {
    return <View style={style} />;
  }

  // CameraX rejects any torch mode unless the session is running and the camera has a torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[codeOutput, photoOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
