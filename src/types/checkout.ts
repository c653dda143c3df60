import type { ApiBody, ApiSchema } from './api';

export type Address = ApiSchema<'Address'>;
export type AddressInput = ApiSchema<'AddressInput'>;
export type Region = ApiSchema<'Region'>;
export type CostCentre = ApiSchema<'CostCentre'>;
export type DeliveryPref = ApiSchema<'DeliveryPref'>;
export type PaymentKind = ApiSchema<'PaymentKind'>;
export type PaymentMethod = ApiSchema<'PaymentMethod'>;
export type Quote = ApiSchema<'Quote'>;
export type QuoteInput = ApiBody<'quoteCheckout'>;
export type OrderInput = ApiBody<'submitOrder'>;
