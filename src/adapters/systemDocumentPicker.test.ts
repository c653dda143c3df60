import { errorCodes } from '@react-native-documents/picker';
import { fileSizesByPath } from '../../test/mocks/reactNativeFs';
import { createSystemDocumentPicker } from './systemDocumentPicker';

const mockPick = jest.fn();
const mockKeepLocalCopy = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/mocks/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: () => mockPick(),
  keepLocalCopy: () => mockKeepLocalCopy(),
}));

const picker = createSystemDocumentPicker();
const pickedDocument = { uri: 'content://documents/7', name: 'Tax form.pdf', type: 'application/pdf' };

test('returns a local copy of the picked document', async () => {
  fileSizesByPath.set('/cache/Tax form.pdf', 2048);
  mockPick.mockResolvedValue([pickedDocument]);
  mockKeepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/Tax%20form.pdf' }]);

  expect(await picker.pickDocument()).toEqual({
    uri: 'file:///cache/Tax%20form.pdf',
    name: 'Tax form.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
  });
});

test('returns null when the user cancels', async () => {
  mockPick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await picker.pickDocument()).toBeNull();
});

test('rejects when the document cannot be copied', async () => {
  mockPick.mockResolvedValue([pickedDocument]);
  mockKeepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(picker.pickDocument()).rejects.toThrow('No space left');
});
