import type { ApiResponse } from './api';

export type Session = ApiResponse<'login'>;
export type Member = Session['member'];
export type Role = Member['roles'][number];
