import type { Unsubscribe } from './subscription';

export interface LinkSource {
  /** The URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
