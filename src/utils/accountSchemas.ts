import { z } from 'zod';
import { optionalAmountSchema } from './amountInput';

export const MIN_PASSWORD_LENGTH = 10;

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter a work e-mail.')
  .pipe(z.email('Enter an e-mail like you@company.com.'));

export const displayNameSchema = z.string().trim().min(1, 'Enter your name.');
export const currentPasswordSchema = z.string().min(1, 'Enter your password.');
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const businessProfileSchema = z.object({
  businessName: z.string().trim().min(1, 'Enter the name of your business.'),
  businessType: z.enum(['solo', 'company', 'school', 'non_profit']),
  timeZone: z.string(),
});

export const memberAccessSchema = z.object({
  roles: z.array(z.enum(['buyer', 'approver', 'admin'])).min(1, 'Choose at least one role.'),
  approvalLimitCents: optionalAmountSchema,
});
