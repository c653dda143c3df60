import { defineMemberRoute } from '../../http/defineRoute.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { deviceRegistrationSchema } from './notifications.schemas.js';
import { registerDevice, unregisterDevice } from './pushDevices.js';

export const notificationRoutes = [
  defineMemberRoute({
    operationId: 'registerDevice',
    method: 'put',
    path: '/me/device',
    summary: "Registers this session's push token and notification toggles",
    roles: ALL_ROLES,
    body: deviceRegistrationSchema,
    response: null,
    handle: (context, { body }) => registerDevice(context, body),
  }),
  defineMemberRoute({
    operationId: 'unregisterDevice',
    method: 'delete',
    path: '/me/device',
    summary: 'Stops pushes to this session',
    roles: ALL_ROLES,
    response: null,
    handle: unregisterDevice,
  }),
];
