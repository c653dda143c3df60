import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createMockImage } from '../../../test/mocks/nitroImage';
import type { CameraHandle, CameraViewProps } from '../../services/device/camera';
import { VisionCameraView } from './VisionCameraView';

const mockGetDefaultCamera = jest.fn();
const mockUseObjectOutput = jest.fn();
const mockPhotoOutput = { capturePhoto: jest.fn() };

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/mocks/reactNativeFs'));
jest.mock('react-native-vision-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: (props: object) => <View testID="camera" {...props} />,
    CommonResolutions: {},
    VisionCamera: { createDeviceFactory: async () => ({ getDefaultCamera: mockGetDefaultCamera }) },
    isScannedCode: (object: object) => 'value' in object,
    useObjectOutput: (options: object) => mockUseObjectOutput(options),
    usePhotoOutput: () => mockPhotoOutput,
  };
});

async function renderCamera(props: Partial<CameraViewProps>) {
  render(<VisionCameraView isActive onUnavailable={jest.fn()} {...props} />);
  await act(async () => {});
}

beforeEach(() => {
  mockGetDefaultCamera.mockReturnValue({ hasTorch: true });
});

test('reports a device without a back camera', async () => {
  const onUnavailable = jest.fn();
  mockGetDefaultCamera.mockReturnValue(undefined);

  await renderCamera({ onUnavailable });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('does not report a camera that is still loading as unavailable', async () => {
  const onUnavailable = jest.fn();

  await renderCamera({ onUnavailable });

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a scanned code with its symbology', async () => {
  const onCodeScanned = jest.fn();
  await renderCamera({ onCodeScanned });
  const outputOptions = mockUseObjectOutput.mock.lastCall[0];

  outputOptions.onObjectsScanned([{ type: 'itf-14', value: '10036000291459' }, { type: 'face' }]);

  expect(onCodeScanned.mock.calls).toEqual([[{ value: '10036000291459', symbology: 'itf' }]]);
});

test('turns the torch on once the session runs', async () => {
  await renderCamera({ isTorchOn: true });

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(screen.getByTestId('camera')).toHaveProp('torchMode', 'on');
});

test('sets no torch mode on a camera without a torch', async () => {
  mockGetDefaultCamera.mockReturnValue({ hasTorch: false });
  await renderCamera({ isTorchOn: true });

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(screen.getByTestId('camera').props.torchMode).toBeUndefined();
});

test('takes a photo as a JPEG within the size limit', async () => {
  const ref = createRef<CameraHandle>();
  const image = createMockImage(1920, 1440, 0.5);
  mockPhotoOutput.capturePhoto.mockResolvedValue({ toImageAsync: async () => image, dispose: jest.fn() });
  await renderCamera({ ref });

  expect(await ref.current?.takePhoto()).toMatchObject({ mimeType: 'image/jpeg', sizeBytes: 960_000 });
});
