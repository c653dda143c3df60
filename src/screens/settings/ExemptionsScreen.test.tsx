import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildExemption } from '../../../test/factories/finance';
import { renderScreen } from '../../../test/support/renderScreen';
import type { TaxExemption } from '../../types/finance';
import { ExemptionsScreen } from './ExemptionsScreen';

async function renderExemption(exemption: TaxExemption) {
  const routes = {
    'GET /exemptions': buildPage([exemption]),
    'GET /regions': buildPage([{ regionCode: 'US-CA', regionName: 'California' }]),
    [`DELETE /exemptions/${exemption.id}`]: {},
  };
  const rendered = await renderScreen(ExemptionsScreen, { routes });
  await screen.findByText('California');
  return rendered;
}

test('a rejected exemption shows the reason', async () => {
  await renderExemption(buildExemption({ status: 'rejected', rejectionReason: 'It is unsigned.' }));

  expect(screen.getByText('It is unsigned.')).toBeOnTheScreen();
});

test('a withdrawn exemption leaves the list', async () => {
  const { api } = await renderExemption(buildExemption());
  api.routes['GET /exemptions'] = buildPage([]);

  fireEvent.press(screen.getByRole('button', { name: 'Withdraw California' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByText('No tax exemptions')).toBeOnTheScreen();
});
