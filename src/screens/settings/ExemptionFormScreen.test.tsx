import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import { ExemptionFormScreen } from './ExemptionFormScreen';

test('an exemption requires its expiry date', async () => {
  await renderScreen(ExemptionFormScreen, { routes: { 'GET /regions': buildPage([]) } });
  await screen.findByText('Region');

  fireEvent.press(screen.getByRole('button', { name: 'Send for review' }));

  expect(await screen.findByText('Choose the last day that it is valid.')).toBeOnTheScreen();
});
