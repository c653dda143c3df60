import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { createMockImage } from '../../test/mocks/nitroImage';
import { fileSizesByPath, read } from '../../test/mocks/reactNativeFs';
import { createSystemPhotoPicker } from './systemPhotoPicker';

const mockLoadFromFile = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/mocks/reactNativeFs'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: () => mockLoadFromFile() } }));

const picker = createSystemPhotoPicker();

const BIG_ENDIAN_HEADER = 'Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0';
const LITTLE_ENDIAN_HEADER = 'Exif\0\0II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0';

afterEach(() => jest.restoreAllMocks());

function createAsset(type: string, sizeBytes: number): Asset {
  fileSizesByPath.set('/tmp/picked', sizeBytes);
  return { uri: 'file:///tmp/picked', type };
}

test('keeps a JPEG that is within the size limit', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [createAsset('image/jpg', 1_000_000)] });

  expect(await picker.pickPhotos('camera', 1)).toMatchObject([{ uri: 'file:///tmp/picked', mimeType: 'image/jpeg' }]);
});

test('scales a large photo down until it fits the size limit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [createAsset('image/jpeg', 1_000_001)] });
  mockLoadFromFile.mockResolvedValue(createMockImage(1600, 1200, 0.75));

  expect(await picker.pickPhotos('library', 1)).toMatchObject([
    { uri: 'file:///tmp/1280x960.jpg', sizeBytes: 921_600 },
  ]);
});

function pickLargePhoto(platform: 'android' | 'ios', fileHeader: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [createAsset('image/jpeg', 1_000_001)] });
  mockLoadFromFile.mockResolvedValue(createMockImage(400, 300, 0.5));
  read.mockResolvedValue(fileHeader);
  return picker.pickPhotos('library', 1);
}

test.each([
  ['big-endian', BIG_ENDIAN_HEADER],
  ['little-endian', LITTLE_ENDIAN_HEADER],
])('a second encoding on Android applies a %s EXIF rotation', async (_byteOrder, fileHeader) => {
  expect(await pickLargePhoto('android', fileHeader)).toMatchObject([{ uri: 'file:///tmp/300x400.jpg' }]);
});

test.each([
  ['absent', 'JFIF'],
  ['truncated', BIG_ENDIAN_HEADER.slice(0, 18)],
])('a photo whose EXIF data is %s is not rotated', async (_condition, fileHeader) => {
  expect(await pickLargePhoto('android', fileHeader)).toMatchObject([{ uri: 'file:///tmp/400x300.jpg' }]);
});

test('a photo is not rotated on iOS, whose decoder has applied the orientation', async () => {
  expect(await pickLargePhoto('ios', BIG_ENDIAN_HEADER)).toMatchObject([{ uri: 'file:///tmp/400x300.jpg' }]);
});

test('converts a HEIC photo to JPEG', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [createAsset('image/heic', 1000)] });
  mockLoadFromFile.mockResolvedValue(createMockImage(400, 300, 0.5));

  expect(await picker.pickPhotos('library', 1)).toMatchObject([{ uri: 'file:///tmp/400x300.jpg' }]);
});

test('returns at most maxCount photos', async () => {
  const asset = createAsset('image/jpeg', 1000);
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset, asset, asset] });

  expect(await picker.pickPhotos('library', 2)).toHaveLength(2);
});

test('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await picker.pickPhotos('library', 5)).toEqual([]);
});

test('rejects when the picker reports an error', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(picker.pickPhotos('camera', 1)).rejects.toThrow('errorCode=camera_unavailable');
});
