import { buildProductSummary } from '../../../test/factories/catalog';
import { buildMember } from '../../../test/factories/member';
import { startServices } from '../../../test/support/startServices';
import { addPendingChange, usePendingQuantitiesStore } from '../../store/pendingQuantities.store';
import { usePreferencesStore } from '../../store/preferences.store';
import { useSessionStore } from '../../store/session.store';
import { showToast, useCurrentToastStore } from '../../store/toast.store';
import { restoreSession, revokeEndedSession, signOut } from './session';

test('a stored session is restored without a network', async () => {
  const member = buildMember();
  const { device } = await startServices({ member });
  device.network.setConnected(false);

  await restoreSession();

  expect(useSessionStore.getState().session?.member).toEqual(member);
});

test('tokens that outlived an uninstall are not a session', async () => {
  const { device } = await startServices({ member: null });
  await device.tokenStorage.saveTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });

  await restoreSession();

  expect(useSessionStore.getState().session).toBeNull();
});

test('a sign-out without a network survives a restart', async () => {
  const { device } = await startServices();
  device.network.setConnected(false);
  await signOut();

  await restoreSession();

  expect(useSessionStore.getState().session).toBeNull();
});

test('a sign-out that did not reach the server is completed later', async () => {
  const { api, device } = await startServices({ member: null, routes: { 'POST /auth/logout': {} } });
  await device.tokenStorage.saveTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });

  await revokeEndedSession();

  expect(api.getRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
  expect(await device.tokenStorage.getTokens()).toBeNull();
});

test('the current session is never revoked as an ended one', async () => {
  const { api } = await startServices({ routes: { 'POST /auth/logout': {} } });

  await revokeEndedSession();

  expect(api.getRequests('POST /auth/logout')).toEqual([]);
});

test("sign-out deletes the member's downloaded files", async () => {
  const member = buildMember();
  const { device } = await startServices({ member });
  const clearFiles = jest.spyOn(device.files, 'clearFiles');

  await signOut();

  expect(clearFiles).toHaveBeenCalledWith(member.id);
});

test("sign-out forgets the member's searches", async () => {
  await startServices();
  usePreferencesStore.getState().addRecentSearch('toner');

  await signOut();

  expect(usePreferencesStore.getState().recentSearches).toEqual([]);
});

test("sign-out keeps unsent quantities out of the next member's cart", async () => {
  await startServices();
  addPendingChange({ product: buildProductSummary(), quantity: 5 });

  await signOut();

  expect(usePendingQuantitiesStore.getState().changes.size).toBe(0);
});

test("sign-out dismisses the member's toast", async () => {
  await startServices();
  showToast('Order TC-1051 approved');

  await signOut();

  expect(useCurrentToastStore.getState().toast).toBeNull();
});
