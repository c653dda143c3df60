import { randomUUID } from 'node:crypto';
import { connectAccounting } from '../../../src/features/accounting/manageConnection.js';
import type { Credential } from '../../../src/features/credentials/credentials.tables.js';
import type { TaxExemption } from '../../../src/features/exemptions/exemptions.tables.js';
import { getLocalDate } from '../../../src/utils/dates.js';
import { createProduct } from '../../factories/catalog.js';
import { createCredential, createExemption, PDF_CONTENT } from '../../factories/documents.js';
import { createMemberContext } from '../../factories/orders.js';
import { buildEmptyRequest, withPathId, type RequestTable, type Tenant, type ValidRequest } from '../tenant.js';

const REJECTION = { body: { reason: 'The scan is unreadable.' } };

const getToday = ({ business }: Tenant): string => getLocalDate(new Date(), business.timeZone);

const buildConnectionBody = (tenant: Tenant): { url: string; startDate: string } => ({
  url: 'https://books.example.com/hook',
  startDate: getToday(tenant),
});

async function buildConnectedRequest(tenant: Tenant): Promise<ValidRequest> {
  await connectAccounting(await createMemberContext(tenant.database, tenant.admin), buildConnectionBody(tenant));
  return {};
}

const createPendingCredential = ({ database, admin }: Tenant): Promise<Credential> =>
  createCredential(database, admin, { status: 'pending' });

const createPendingExemption = ({ database, business }: Tenant): Promise<TaxExemption> =>
  createExemption(database, business, { status: 'pending' });

export const FINANCE_REQUESTS: RequestTable = {
  getDashboard: buildEmptyRequest,
  exportOrderLines: tenant => ({ query: { from: getToday(tenant), to: getToday(tenant) } }),
  getMembership: buildEmptyRequest,
  submitPurchase: ({ business }) => ({ body: { store: 'google_play', purchaseToken: `fake:${business.id}` } }),

  getAccountingStatus: buildConnectedRequest,
  connectAccounting: tenant => ({ body: buildConnectionBody(tenant) }),
  testAccountingConnection: buildConnectedRequest,
  retryAccountingSyncs: buildConnectedRequest,
  disconnectAccounting: buildConnectedRequest,

  listPaymentMethods: buildEmptyRequest,
  listLedgerEntries: buildEmptyRequest,
  listBusinessAccounts: buildEmptyRequest,
  setCreditLimit: ({ business }) => ({ params: { id: business.id }, body: { creditLimitCents: 100_000_000_000 } }),
  recordFunds: ({ business }) => ({
    params: { id: business.id },
    body: { kind: 'deposit', amountCents: 10_000, reference: randomUUID() },
  }),

  getTaxRate: ({ addressId }) => ({ query: { address: addressId } }),
  listRegions: buildEmptyRequest,
  listTaxRates: buildEmptyRequest,
  setTaxRate: () => ({ params: { regionCode: 'CA-ON' }, body: { regionName: 'Ontario', ratePpm: 130_000 } }),

  listCredentialTypes: buildEmptyRequest,
  listCredentials: () => ({ query: { scope: 'team' } }),
  async submitCredential({ database, product }) {
    await createProduct(database, { categoryId: product.categoryId, requiresCredential: 'medical_license' });
    return { body: { type: 'medical_license', document: PDF_CONTENT } };
  },
  getCredentialDocument: withPathId(createPendingCredential),
  withdrawCredential: withPathId(createPendingCredential),
  revokeCredential: withPathId(createPendingCredential),
  listCredentialsForReview: buildEmptyRequest,
  getCredentialDocumentForReview: withPathId(createPendingCredential),
  approveCredential: withPathId(createPendingCredential),
  rejectCredential: withPathId(createPendingCredential, REJECTION),

  listExemptions: buildEmptyRequest,
  submitExemption: () => ({ body: { regionCode: 'US-CA', expiresAt: '2099-12-31', document: PDF_CONTENT } }),
  getExemptionDocument: withPathId(createPendingExemption),
  withdrawExemption: withPathId(createPendingExemption),
  listExemptionsForReview: buildEmptyRequest,
  getExemptionDocumentForReview: withPathId(createPendingExemption),
  approveExemption: withPathId(createPendingExemption),
  rejectExemption: withPathId(createPendingExemption, REJECTION),
};
