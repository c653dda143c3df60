import { defineMemberRoute, type Route } from '../../http/defineRoute.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { answerMessage } from './answerMessage.js';
import { assistantMessageSchema, assistantReplySchema } from './assistant.schemas.js';

export const assistantRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'askAssistant',
    method: 'post',
    path: '/assistant/messages',
    summary: "Answers one message with the caller's permissions. It changes no cart and no order.",
    roles: ALL_ROLES,
    body: assistantMessageSchema,
    response: assistantReplySchema,
    handle: (context, { body }) => answerMessage(context, body),
  }),
];
