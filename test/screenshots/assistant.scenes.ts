import { sendAssistantMessage } from '../browser/support/scanSteps.js';
import { scene } from './support/scene.js';

const REPLY_SCENES = [
  { name: 'products', message: 'Do you have paper?', expectedText: 'See all results' },
  { name: 'proposal', message: 'Add two dozen legal pads', expectedText: 'to your cart?' },
  { name: 'choice', message: 'I need 4 toner', expectedText: 'Which one should I add?' },
  { name: 'blocked', message: "Why can't I buy an office chair?", expectedText: 'Your business blocks' },
  { name: 'orders', message: "Where's my order?", expectedText: 'See all orders' },
  { name: 'reorder', message: 'Same as last time', expectedText: "at today's prices?" },
  { name: 'approvals', message: 'Anything to approve?', expectedText: 'waiting for your approval' },
  { name: 'spend', message: 'What did we spend on paper last year?', expectedText: 'Open dashboard' },
];

scene('replies', async ({ page, app, capture }) => {
  await app.signIn('admin@example.com', '/app/assistant');
  await page.getByText('What do you need today?').waitFor();
  await capture('welcome');

  for (const { name, message, expectedText } of REPLY_SCENES) {
    await sendAssistantMessage(page, message);
    await page.getByText(expectedText).waitFor();
    await capture(name);
  }
});

scene('states', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com', '/app/assistant');
  await page.getByRole('button', { name: 'Speak' }).click();
  await page.getByText('Listening…').waitFor();
  await page.evaluate(() => window.fakeDevice.dictation.speakPartialText('add five boxes of'));
  await capture('listening');

  await app.failRequests('POST /assistant/messages');
  await page.evaluate(() => window.fakeDevice.dictation.speakText('add five boxes of pens'));
  await page.getByText('Retry').waitFor();
  await capture('failed');

  await app.holdRequests('POST /assistant/messages');
  await page.getByText('Retry').click();
  await page.getByRole('progressbar').waitFor();
  await capture('loading');

  await app.setPermission('microphone', 'denied');
  await app.setOffline(true);
  await page.reload();
  await app.openLink('/app/assistant');
  await page.getByText('Reconnect to use the assistant.').waitFor();
  await capture('offline-microphone-denied');
});
