import { z } from 'zod';

export const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export interface TokenStorage {
  getTokens: () => Promise<SessionTokens | null>;
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
}
