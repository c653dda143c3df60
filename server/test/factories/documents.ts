import { getOnlyRow, type Database } from '../../src/database/database.js';
import type { Business, Member } from '../../src/features/accounts/accounts.tables.js';
import { credentials, type Credential } from '../../src/features/credentials/credentials.tables.js';
import { insertDocument } from '../../src/features/documents/documents.js';
import { taxExemptions, type TaxExemption } from '../../src/features/exemptions/exemptions.tables.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF\n');

async function createSubmission(database: Database) {
  const document = await insertDocument(database, { name: 'certificate.pdf', content: PDF_CONTENT });
  return { ...document, createdAt: new Date() };
}

/** An approved exemption for US-CA that expires in 2099. */
export async function createExemption(database: Database, business: Business, values: Partial<TaxExemption> = {}) {
  const defaults = { regionCode: 'US-CA', status: 'approved', expiresAt: '2099-12-31' } as const;
  const submission = await createSubmission(database);
  return getOnlyRow(
    await database
      .insert(taxExemptions)
      .values({ ...defaults, ...submission, businessId: business.id, ...values })
      .returning(),
  );
}

/** An approved `medical_license` that never expires. */
export async function createCredential(database: Database, member: Member, values: Partial<Credential> = {}) {
  const defaults = { type: 'medical_license', status: 'approved' } as const;
  const submission = await createSubmission(database);
  return getOnlyRow(
    await database
      .insert(credentials)
      .values({ ...defaults, ...submission, businessId: member.businessId, memberId: member.id, ...values })
      .returning(),
  );
}
