import { z } from 'zod';
import { createTextSchema, emailSchema } from '../../http/schemas.js';
import { BUSINESS_TYPES } from './accounts.tables.js';

export const displayNameSchema = createTextSchema(80);
export const currentPasswordSchema = z.string().min(1, 'Enter your password.').max(200);
export const newPasswordSchema = z
  .string()
  .min(10, 'Use at least 10 characters.')
  .max(200)
  .refine(password => !/[\0\p{Surrogate}]/u.test(password), 'This contains a character that cannot be typed.');

/** The token travels in the body, because proxies log paths and queries. */
export const linkTokenSchema = z.object({ token: createTextSchema(200) });
export const linkPasswordSchema = linkTokenSchema.extend({ password: newPasswordSchema });

export const businessProfileSchema = z.object({
  businessName: createTextSchema(120),
  businessType: z.enum(BUSINESS_TYPES).meta({ id: 'BusinessType' }),
  timeZone: z.string().max(64),
});

export const signUpSchema = businessProfileSchema.extend({ email: emailSchema, displayName: displayNameSchema });

export type LinkPassword = z.output<typeof linkPasswordSchema>;
export type BusinessProfile = z.output<typeof businessProfileSchema>;
export type SignUpInput = z.output<typeof signUpSchema>;
