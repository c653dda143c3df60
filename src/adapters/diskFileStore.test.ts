import { downloadFile, fileSizesByPath } from '../../test/mocks/reactNativeFs';
import { createDiskFileStore } from './diskFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/mocks/reactNativeFs'));

const files = createDiskFileStore();
const key = { memberId: 'member-1', name: 'Invoice 1.pdf', mimeType: 'application/pdf' };
const request = { ...key, url: 'https://api.example.com/invoices/1', accessToken: 'access' };

function setResponse(statusCode: number | null, bytesWritten: number) {
  downloadFile.mockImplementation(({ toFile }) => {
    fileSizesByPath.set(toFile, bytesWritten);
    const promise = statusCode
      ? Promise.resolve({ jobId: 1, statusCode, bytesWritten })
      : Promise.reject(new Error('Connection lost'));
    return { jobId: 1, promise };
  });
}

beforeEach(() => {
  fileSizesByPath.clear();
  setResponse(200, 500);
});

test("downloads into the member's directory", async () => {
  expect(await files.downloadFile(request)).toMatchObject({
    uri: 'file:///documents/members/member-1/Invoice%201.pdf',
    sizeBytes: 500,
  });
});

test('sends the access token', async () => {
  await files.downloadFile(request);

  expect(downloadFile.mock.lastCall?.[0].headers).toEqual({ Authorization: 'Bearer access' });
});

test('replaces an earlier download', async () => {
  await files.downloadFile(request);
  setResponse(200, 900);

  expect(await files.downloadFile(request)).toMatchObject({ sizeBytes: 900 });
});

test('rejects with the status of a refused download', async () => {
  setResponse(401, 20);

  await expect(files.downloadFile(request)).rejects.toMatchObject({ name: 'DownloadError', status: 401 });
});

test('keeps the earlier download when the connection is lost', async () => {
  await files.downloadFile(request);
  setResponse(null, 20);

  await files.downloadFile(request).catch(() => undefined);

  expect([...fileSizesByPath.values()]).toEqual([500]);
});

test("does not find another member's file", async () => {
  await files.downloadFile(request);

  expect(await files.findFile({ ...key, memberId: 'member-2' })).toBeNull();
});

test("clears the member's files", async () => {
  await files.downloadFile(request);

  await files.clearFiles(key.memberId);

  expect(await files.findFile(key)).toBeNull();
});

test('clears a member who downloaded nothing without failing', async () => {
  await expect(files.clearFiles(key.memberId)).resolves.toBeUndefined();
});

test("appends a multipart part in React Native's shape", async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation(() => undefined);

  await files.appendMultipartPart(formData, 'photo', {
    uri: 'file:///a',
    name: 'a',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
  });

  expect(append).toHaveBeenCalledWith('photo', { uri: 'file:///a', name: 'a', type: 'image/jpeg' });
});
