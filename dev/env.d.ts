declare module '@env' {
  /** Address of the API for a debug build on a phone. */
  export const DEV_API_BASE_URL: string | undefined;
}
