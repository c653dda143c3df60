import Share from 'react-native-share';
import { createSystemShareSheet } from './systemShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareSheet = createSystemShareSheet();
const link = { title: 'Copy paper', url: 'https://shop.example.com/app/products/1' };

test('shares a link with its title', async () => {
  await shareSheet.shareLink(link);

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ message: link.title, url: link.url }));
});

test('shares a file with its type', async () => {
  await shareSheet.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///a.pdf', type: 'application/pdf' }),
  );
});

test('does not treat a dismissed sheet as a failure', async () => {
  await shareSheet.shareLink(link);

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});
