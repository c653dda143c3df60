import { z } from 'zod';
import type { Config } from '../../config.js';

export const legalLinksSchema = z.object({ termsUrl: z.string().nullable(), privacyUrl: z.string().nullable() });

export function getLegalLinks(config: Config): z.input<typeof legalLinksSchema> {
  return { termsUrl: config.TERMS_URL ?? null, privacyUrl: config.PRIVACY_URL ?? null };
}
