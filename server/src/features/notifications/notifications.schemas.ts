import { z } from 'zod';
import { PUSH_PLATFORMS } from './notifications.tables.js';

/** Plain text throughout: `renderMail` escapes every field. */
export const messageSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The app link that the button or a tap opens, such as `/app/orders/{id}`. */
  path: z.string(),
  buttonLabel: z.string().optional(),
  /** A table under the body, in e-mail only. */
  details: z.array(z.object({ label: z.string(), value: z.string() })).optional(),
  /** Small print under the button, in e-mail only. */
  footnote: z.string().optional(),
});

export const deviceRegistrationSchema = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z
    .string()
    .max(2048)
    .regex(/^[\w:-]+$/, 'This is not an APNs or FCM device token.'),
  toggles: z.object({ approvals: z.boolean(), shipments: z.boolean() }),
});

export type Message = z.output<typeof messageSchema>;
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;
