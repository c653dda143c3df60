import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Route } from './defineRoute.js';

const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() })
  .meta({ id: 'Error' });

const binarySchema = z.string().meta({ format: 'binary' });

function getObjectSchema(schema: z.ZodType = z.object({})): z.ZodObject {
  if (!(schema instanceof z.ZodObject)) throw new Error(`Expected an object schema: type=${schema.type}`);
  return schema;
}

function describeRequestBody({ body, upload }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: body } } };
  const filesSchema = upload.maxCount > 1 ? z.array(binarySchema).max(upload.maxCount) : binarySchema;
  const schema = z.object({
    ...getObjectSchema(body).shape,
    [upload.field]: upload.minCount > 0 ? filesSchema : filesSchema.optional(),
  });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response, status }: Route): ZodOpenApiOperationObject['responses'] {
  if (response === null) return { [status ?? 204]: { description: 'Success' } };
  const content =
    response instanceof z.ZodType
      ? { 'application/json': { schema: response } }
      : Object.fromEntries(response.contentTypes.map(contentType => [contentType, { schema: binarySchema }]));
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeAccess({ access }: Route): Partial<ZodOpenApiOperationObject> {
  if (access === 'public') return { security: [] };
  if (access === 'operator') return { security: [{ operatorKey: [] }] };
  return { security: [{ accessToken: [] }], 'x-roles': access };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    ...describeAccess(route),
    requestParams: {
      path: getObjectSchema(route.params),
      query: getObjectSchema(route.query),
      header: getObjectSchema(route.headers),
    },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tallycrate API', version: '1.0.0' },
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        operatorKey: { type: 'http', scheme: 'bearer' },
      },
      responses: {
        Error: { description: 'Refusal or failure', content: { 'application/json': { schema: errorSchema } } },
      },
    },
    paths,
  });
}
