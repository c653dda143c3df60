import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildFailedAccountingStatus } from '../../../test/factories/finance';
import { buildMember } from '../../../test/factories/member';
import { renderScreen } from '../../../test/support/renderScreen';
import { usePreferencesStore } from '../../store/preferences.store';
import { useScanQueueStore } from '../../store/scanQueue.store';
import { SettingsScreen } from './SettingsScreen';

const buildBuyer = () => buildMember({ roles: ['buyer'] });

test('an admin sees that the accounting sync failed', async () => {
  await renderScreen(SettingsScreen, { routes: { 'GET /accounting': buildFailedAccountingStatus() } });

  expect(await screen.findByText('Sync failed')).toBeOnTheScreen();
});

test('the accounting connection is shown offline', async () => {
  const member = buildMember({ business: { ...buildMember().business, accountingConnected: true } });

  await renderScreen(SettingsScreen, { member, isOffline: true });

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('a buyer sees no finance settings', async () => {
  await renderScreen(SettingsScreen, { member: buildBuyer() });

  expect(screen.queryByText('Finance')).not.toBeOnTheScreen();
});

test('a buyer can open the privacy policy', async () => {
  const privacyUrl = 'https://example.com/privacy';
  await renderScreen(SettingsScreen, { member: buildMember({ roles: ['buyer'], privacyUrl }) });

  fireEvent.press(screen.getByRole('button', { name: 'Privacy policy' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(privacyUrl);
});

test('the chosen delivery preference is stored', async () => {
  await renderScreen(SettingsScreen, { member: buildBuyer() });

  fireEvent.press(screen.getByText('Delivery preference'));
  fireEvent.press(await screen.findByText('Fastest'));

  expect(usePreferencesStore.getState().deliveryPref).toBe('fastest');
});

test('signing out warns about unconfirmed scans', async () => {
  const member = buildBuyer();
  const scan = { value: '036000291452', scannedAt: '2027-01-08T18:00:00Z' };
  useScanQueueStore.setState({ scansByMemberId: { [member.id]: [scan] } });
  await renderScreen(SettingsScreen, { member });

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('1 scan not confirmed yet')).toBeOnTheScreen();
});
