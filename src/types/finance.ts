import type { ApiSchema } from './api';

export type Dashboard = ApiSchema<'Dashboard'>;
export type MonthSpend = Dashboard['byMonth'][number];
export type SpendGroup = ApiSchema<'SpendGroup'>;
export type Membership = ApiSchema<'Membership'>;
export type TaxExemption = ApiSchema<'TaxExemption'>;
export type Credential = ApiSchema<'Credential'>;
export type CredentialType = ApiSchema<'CredentialType'>;
export type AccountingStatus = ApiSchema<'AccountingStatus'>;
export type AccountingConnection = NonNullable<AccountingStatus['connection']>;
export type LedgerEntry = ApiSchema<'LedgerEntry'>;

/** A document that the operator reviews. */
export type Submission = TaxExemption | Credential;

/** Calendar dates in the form "2027-01-14", both inclusive. */
export interface Period {
  from: string;
  to: string;
}
