export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  getTokens: () => Promise<SessionTokens | null>;
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
}
