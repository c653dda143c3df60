import type { ApiSchema } from './api';

export type Session = ApiSchema<'Session'>;
export type Member = ApiSchema<'SignedInMember'>;
export type Role = ApiSchema<'Role'>;
