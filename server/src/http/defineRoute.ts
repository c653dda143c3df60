import type { Request, Response } from 'express';
import { z } from 'zod';
import type { MemberContext, ServerContext } from '../context.js';
import type { Role } from '../features/accounts/accounts.tables.js';
import { ApiError } from './apiError.js';
import { authenticateMember, authenticateOperator } from './authenticate.js';
import { parseInput } from './parseInput.js';
import { readUploads, type UploadedFile, type UploadSpec } from './readUploads.js';
import { sendFile, type FileReply, type FileResponseSpec } from './sendFile.js';

/** A JSON schema, a file, or null for 204. */
type ResponseSpec = z.ZodType | FileResponseSpec | null;
type Reply<Spec> = Spec extends z.ZodType ? z.input<Spec> : Spec extends FileResponseSpec ? FileReply : unknown;

interface RouteDescription {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/orders/{id}`. */
  path: string;
  summary: string;
  status?: 201 | 202;
  /** Makes the request multipart; `body` then describes its text fields. */
  upload?: UploadSpec;
}

interface RouteSpec<Context, Params, Query, Headers, Body, Spec extends ResponseSpec> extends RouteDescription {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  response: Spec;
  handle(
    context: Context,
    input: { params: Params; query: Query; headers: Headers; body: Body; files: UploadedFile[]; ipAddress: string },
  ): Promise<Reply<Spec>>;
}

export interface Route extends RouteDescription {
  access: 'public' | 'operator' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  response: ResponseSpec;
  serve(context: ServerContext, request: Request, response: Response): Promise<void>;
}

// A part without a schema has the type `unknown`, which the handler cannot use.
const ANY_PART_SCHEMA = z.any();

function parsePart<Part>(schema: z.ZodType<Part> | undefined, input: unknown): Part {
  return parseInput<Part>(schema ?? ANY_PART_SCHEMA, input);
}

/** An absent body counts as an empty object. One that no parser read is refused, so that it is not silently dropped. */
function getBody(request: Request): unknown {
  if (request.body !== undefined) return request.body;
  if (request.headers['transfer-encoding'] || Number(request.headers['content-length']) > 0) {
    throw new ApiError(415, 'unsupported_media_type', 'Send the body with Content-Type: application/json.');
  }
  return {};
}

function createRoute<Context, Params, Query, Headers, Body, Spec extends ResponseSpec>(
  spec: RouteSpec<Context, Params, Query, Headers, Body, Spec>,
  access: Route['access'],
  authenticate: (context: ServerContext, request: Request) => Context | Promise<Context>,
): Route {
  let compiledResponseSchema: z.ZodType | undefined;

  async function serveRequest(serverContext: ServerContext, request: Request, response: Response): Promise<void> {
    const context = await authenticate(serverContext, request);
    const files = spec.upload ? await readUploads(spec.upload, request, response) : [];
    const reply = await spec.handle(context, {
      params: parsePart(spec.params, request.params),
      query: parsePart(spec.query, request.query),
      headers: parsePart(spec.headers, request.headers),
      body: parsePart(spec.body, spec.body && getBody(request)),
      files,
      ipAddress: request.ip ?? '',
    });

    if (spec.response === null) {
      response.status(spec.status ?? 204).end();
    } else if (spec.response instanceof z.ZodType) {
      compiledResponseSchema ??= z.compile(spec.response);
      // Parsing drops every field that the schema does not declare.
      response.status(spec.status ?? 200).json(compiledResponseSchema.parse(reply));
    } else {
      // `Reply` ties the handler's result to `spec.response`, but TypeScript does not narrow a conditional type.
      await sendFile(response, spec.response, reply as FileReply);
    }
  }
  return { ...spec, access, serve: serveRequest };
}

/** A route for active members who hold at least one of `roles`. */
export function defineMemberRoute<Params, Query, Headers, Body, Spec extends ResponseSpec>(
  spec: RouteSpec<MemberContext, Params, Query, Headers, Body, Spec> & { roles: readonly Role[] },
): Route {
  return createRoute(spec, spec.roles, (context, request) => authenticateMember(context, request, spec.roles));
}

export function defineOperatorRoute<Params, Query, Headers, Body, Spec extends ResponseSpec>(
  spec: RouteSpec<ServerContext, Params, Query, Headers, Body, Spec> & { path: `/operator/${string}` },
): Route {
  return createRoute(spec, 'operator', authenticateOperator);
}

export function definePublicRoute<Params, Query, Headers, Body, Spec extends ResponseSpec>(
  spec: RouteSpec<ServerContext, Params, Query, Headers, Body, Spec>,
): Route {
  return createRoute(spec, 'public', context => context);
}
