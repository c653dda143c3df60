import type { ApiSchema } from './api';

export type Cart = ApiSchema<'Cart'>;
export type CartLine = ApiSchema<'CartLine'>;
