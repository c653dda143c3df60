import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import { CredentialFormScreen } from './CredentialFormScreen';

async function renderForm() {
  const routes = { 'GET /credential-types': buildPage([{ type: 'medical_license', label: 'Medical license' }]) };
  const { device } = await renderScreen(CredentialFormScreen, { routes, params: { type: 'medical_license' } });
  await screen.findByText('Medical license');
  return device;
}

test('a file above 10 MB is refused as soon as it is chosen', async () => {
  const device = await renderForm();
  device.documentPicker.supplyDocument({
    uri: 'file:///scan.pdf',
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 10_000_001,
  });

  fireEvent.press(screen.getByText('Choose a file'));

  expect(await screen.findByText('Choose a file of at most 10 MB.')).toBeOnTheScreen();
});

test('a denied camera offers Settings', async () => {
  const device = await renderForm();
  device.permissions.setPromptAnswer('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});
