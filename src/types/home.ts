import type { ApiSchema } from './api';

export type Home = ApiSchema<'Home'>;
