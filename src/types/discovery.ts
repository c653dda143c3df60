import type { ApiSchema } from './api';

export type CoverSearchResult = ApiSchema<'CoverSearchResult'>;
export type AssistantReply = ApiSchema<'AssistantReply'>;
export type AssistantProposal = ApiSchema<'AssistantProposal'>;
export type AssistantLink = ApiSchema<'AssistantLink'>;
export type AdditionProposal = Extract<AssistantProposal, { kind: 'add_to_cart' }>;
