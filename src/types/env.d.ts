declare module '@env' {
  /** Address of the API, inlined at build time from the environment or from `.env`. */
  export const API_BASE_URL: string | undefined;
}
