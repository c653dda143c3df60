import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** A PEM private key. Its line breaks may be written as `\n`, so that it fits on one line of an environment file. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('is not a PEM private key');
    return z.NEVER;
  }
});
