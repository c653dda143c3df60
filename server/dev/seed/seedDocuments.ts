import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { ServerContext } from '../../src/context.js';
import { submitCredential } from '../../src/features/credentials/credentials.js';
import { reviewCredential } from '../../src/features/credentials/reviewCredentials.js';
import { submitExemption } from '../../src/features/exemptions/exemptions.js';
import { reviewExemption } from '../../src/features/exemptions/reviewExemptions.js';
import type { UploadedFile } from '../../src/http/readUploads.js';
import type { DemoTeam } from './seedAccounts.js';

async function createSampleFile(title: string): Promise<UploadedFile> {
  const pdf = new PDFDocument();
  pdf.fontSize(24).text(title).fontSize(12).text('A sample for development. It certifies nothing.').end();
  return { name: `${title}.pdf`, content: await buffer(pdf) };
}

/** An approved exemption for California, a rejected one for Texas, and a pending and a rejected credential. */
export async function seedDocuments(context: ServerContext, { admin, buyer }: DemoTeam): Promise<void> {
  const expiresAt = `${new Date().getFullYear() + 1}-12-31`;

  const texas = await submitExemption(
    admin,
    { regionCode: 'US-TX', expiresAt },
    await createSampleFile('Texas Form 01-339'),
  );
  await reviewExemption(context, texas.id, {
    status: 'rejected',
    rejectionReason: "The certificate isn't signed. Upload a signed copy.",
  });
  const california = await submitExemption(
    admin,
    { regionCode: 'US-CA', expiresAt },
    await createSampleFile('California resale certificate'),
  );
  await reviewExemption(context, california.id, { status: 'approved', rejectionReason: null });

  const registration = await submitCredential(
    buyer,
    { type: 'lab_registration' },
    await createSampleFile('Lab registration'),
  );
  await reviewCredential(context, registration.id, {
    status: 'rejected',
    rejectionReason: "The name on the document doesn't match your account.",
  });
  await submitCredential(
    admin,
    { type: 'hvac_certification', expiresAt },
    await createSampleFile('HVAC technician card'),
  );
}
