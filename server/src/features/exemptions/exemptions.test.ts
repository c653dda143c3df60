import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createExemption, PDF_CONTENT } from '../../../test/factories/documents.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { privateDocuments } from '../documents/documents.tables.js';

const server = setUpTestServer();

async function signInAdmin() {
  const business = await createBusiness(server.database);
  await createAddress(server.database, business);
  const admin = await createMember(server.database, business, { roles: ['admin'] });
  return { business, admin, client: await server.signIn(admin) };
}

function uploadCertificate(client: TestClient, fields = {}, content: Buffer = PDF_CONTENT, name = 'resale.pdf') {
  return client
    .post('/exemptions')
    .field({ regionCode: 'US-CA', expiresAt: '2099-06-30', ...fields })
    .attach('document', content, name);
}

test('lists an uploaded certificate as pending', async () => {
  const { client } = await signInAdmin();

  await uploadCertificate(client).expect(201);

  const { body } = await client.get('/exemptions');
  expect(body.items).toMatchObject([{ regionCode: 'US-CA', status: 'pending', fileName: 'resale.pdf' }]);
});

test('refuses a file whose content is not a PDF, JPEG or PNG, whatever its name', async () => {
  const { client } = await signInAdmin();

  const { body } = await uploadCertificate(client, {}, Buffer.from('<html></html>')).expect(422);

  expect(body.details.fields).toEqual({ document: 'Choose a PDF, JPEG or PNG file.' });
});

test('takes the file extension from the content', async () => {
  const { client } = await signInAdmin();
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

  const { body } = await uploadCertificate(client, {}, png, 'scan.html');

  expect(body).toMatchObject({ fileName: 'scan.png', contentType: 'image/png' });
});

test('refuses a file above 10 MB', async () => {
  const { client } = await signInAdmin();

  const response = await uploadCertificate(client, {}, Buffer.concat([PDF_CONTENT], 10_000_001));

  expect(response.status).toBe(413);
});

test.each([
  ['expiresAt', '2020-01-01'],
  ['regionCode', 'US-ZZ'],
])('refuses %s = %s beside its field', async (field, value) => {
  const { client } = await signInAdmin();

  const { body } = await uploadCertificate(client, { [field]: value }).expect(422);

  expect(body.details.fields).toHaveProperty(field);
});

test('refuses a second pending certificate for a region and keeps no file of it', async () => {
  const { client } = await signInAdmin();
  await uploadCertificate(client);
  const documentCount = await server.database.$count(privateDocuments);

  await uploadCertificate(client).expect(409);

  expect(await server.database.$count(privateDocuments)).toBe(documentCount);
});

test.each([
  ['2027-07-01T06:59Z', 'approved'],
  ['2027-07-01T07:00Z', 'expired'],
])("at %s, lists an exemption through 2027-06-30 in the business's time zone as %s", async (time, status) => {
  const { business, client } = await signInAdmin();
  await createExemption(server.database, business, { expiresAt: '2027-06-30' });
  server.clock.setTime(time);

  const { body } = await client.get('/exemptions');

  expect(body.items).toMatchObject([{ status }]);
});

test('omits a withdrawn exemption from the list', async () => {
  const { business, client } = await signInAdmin();
  const exemption = await createExemption(server.database, business);

  await client.delete(`/exemptions/${exemption.id}`).expect(204);

  expect((await client.get('/exemptions')).body.items).toEqual([]);
});

test('returns the uploaded bytes to an admin', async () => {
  const { client } = await signInAdmin();
  const { body: exemption } = await uploadCertificate(client);

  const response = await client.get(`/exemptions/${exemption.id}/document`);

  expect(response.body).toEqual(PDF_CONTENT);
});

test("answers 404 for another business's exemption", async () => {
  const { client } = await signInAdmin();
  const exemption = await createExemption(server.database, await createBusiness(server.database));

  const download = await client.get(`/exemptions/${exemption.id}/document`);
  const withdrawal = await client.delete(`/exemptions/${exemption.id}`);

  expect([download.status, withdrawal.status]).toEqual([404, 404]);
});

test("queues a pending exemption for the operator with its business's name", async () => {
  const { client } = await signInAdmin();
  const { body: exemption } = await uploadCertificate(client);

  const { body } = await server.operator.get('/operator/exemptions?limit=100');

  expect(body.items).toContainEqual(expect.objectContaining({ id: exemption.id, businessName: 'Northgate Studio' }));
});

test("shows the operator's reason for a rejection", async () => {
  const { business, client } = await signInAdmin();
  const exemption = await createExemption(server.database, business, { status: 'pending' });

  await server.operator.post(`/operator/exemptions/${exemption.id}/reject`).send({ reason: 'It is unsigned.' });

  const { body } = await client.get('/exemptions');
  expect(body.items).toMatchObject([{ status: 'rejected', rejectionReason: 'It is unsigned.' }]);
});

test('e-mails the admins when the operator approves', async () => {
  const { business, admin } = await signInAdmin();
  const exemption = await createExemption(server.database, business, { status: 'pending' });

  await server.operator.post(`/operator/exemptions/${exemption.id}/approve`).expect(200);
  await server.runJobs();

  expect(server.context.mailer.sentMessages).toContainEqual(
    expect.objectContaining({ to: admin.email, subject: 'Your tax exemption for California was approved' }),
  );
});

test('refuses to approve a withdrawn exemption', async () => {
  const exemption = await createExemption(server.database, await createBusiness(server.database), {
    status: 'withdrawn',
  });

  const response = await server.operator.post(`/operator/exemptions/${exemption.id}/approve`);

  expect(response.status).toBe(409);
});
