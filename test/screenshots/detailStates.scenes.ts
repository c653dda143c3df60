import { randomUUID } from 'node:crypto';
import { scene } from './support/scene.js';

const DETAIL_SCREENS = [
  { name: 'approval', linkPath: `/app/approvals/${randomUUID()}`, requests: ['GET /approvals/*', 'GET /orders/*'] },
  { name: 'list', linkPath: `/app/lists/${randomUUID()}`, requests: ['GET /lists/*'] },
];

for (const { name, linkPath, requests } of DETAIL_SCREENS) {
  scene(`${name} without data`, async ({ page, app, capture }) => {
    await app.signIn('approver@example.com', linkPath);
    await page.getByRole('heading', { name: 'Nothing here' }).waitFor();
    await capture(`${name}-not-found`);

    await Promise.all(requests.map(request => app.failRequests(request)));
    await app.signIn('approver@example.com', linkPath);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}-failed`);

    await Promise.all(requests.map(request => app.holdRequests(request)));
    await app.signIn('approver@example.com', linkPath);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await capture(`${name}-loading`);
  });
}
