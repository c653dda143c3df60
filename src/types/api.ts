import type { components, operations } from './api.generated';

type OperationId = keyof operations;
type JsonContent<Message> = Message extends { content: { 'application/json': infer Content } } ? Content : never;
type Responses<Id extends OperationId> = operations[Id]['responses'];

/** A named schema of `server/openapi.json`. */
export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The JSON body of an operation's successful response. */
export type ApiResponse<Id extends OperationId> = JsonContent<Responses<Id>[keyof Responses<Id> & (200 | 201 | 202)]>;

export type ApiBody<Id extends OperationId> = JsonContent<NonNullable<operations[Id]['requestBody']>>;

export type ApiQuery<Id extends OperationId> = NonNullable<operations[Id]['parameters']['query']>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
