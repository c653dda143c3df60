import type { ApiSchema } from './api';

export type Approval = ApiSchema<'Approval'>;
export type ApprovalDetail = ApiSchema<'ApprovalDetail'>;
export type ApprovalState = 'waiting' | 'decided';
export type Budget = ApiSchema<'Budget'>;
export type Policy = ApiSchema<'Policy'>;
export type PolicyInput = ApiSchema<'PolicyInput'>;
export type ApprovalRule = ApiSchema<'ApprovalRule'>;
export type ApprovalRuleInput = ApiSchema<'ApprovalRuleInput'>;
export type Approver = ApiSchema<'Approver'>;
export type CostCentreInput = ApiSchema<'CostCentreInput'>;

export type PoliciesSection = 'buying' | 'approval' | 'costCentres';
