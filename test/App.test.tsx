import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { signOut } from '../src/services/core/session';
import { buildApproval } from './factories/governance';
import { buildMember, buildSession } from './factories/member';
import { startServices, type ServiceOptions } from './support/startServices';
import { fillField, pressButton } from './support/userActions';

const NOTE_LABEL = 'Note with your approval (optional)';

async function launchApp({ routes, ...options }: ServiceOptions = {}) {
  const { api, device } = await startServices({
    ...options,
    routes: {
      'GET /approvals/order-1': buildApproval({ id: 'order-1', number: 'TC-1051' }),
      'GET /approvals/order-2': buildApproval({ id: 'order-2', number: 'TC-1052' }),
      ...routes,
    },
  });
  await renderAsync(<App apiBaseUrl={api.baseUrl} device={device} />);
  return device;
}

async function launchAppWithTypedNote() {
  const device = await launchApp({ device: createFakeDevice({ initialUrl: 'tallycrate://app/approvals/order-1' }) });
  await fillField(NOTE_LABEL, 'Fine this once');
  return device;
}

test('a notification tap that launches the app opens its screen', async () => {
  const device = createFakeDevice();
  device.notifications.tapNotification('/app/approvals/order-1');

  await launchApp({ device });

  expect(await screen.findByRole('heading', { name: 'Review TC-1051' })).toBeOnTheScreen();
});

test('a link that launches the signed-out app opens after sign-in', async () => {
  const member = buildMember();
  await launchApp({
    member: null,
    device: createFakeDevice({ initialUrl: 'tallycrate://app/approvals/order-1' }),
    routes: { 'POST /auth/login': buildSession({ member }), 'GET /me': member },
  });
  await fillField('Work e-mail', member.email);
  await fillField('Password', 'correct horse battery');

  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Review TC-1051' })).toBeOnTheScreen();
});

test("a notification tap does not carry one order's note to another", async () => {
  const device = await launchAppWithTypedNote();

  act(() => device.notifications.tapNotification('/app/approvals/order-2'));

  await screen.findByRole('heading', { name: 'Review TC-1052' });
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
});

test('leaving an approval asks before discarding its note', async () => {
  await launchAppWithTypedNote();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('sign-out replaces an open screen that has unsaved changes', async () => {
  await launchAppWithTypedNote();

  await act(() => signOut());

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
