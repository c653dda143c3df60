import { useCallback, useEffect, useState } from 'react';
import type { Device } from '../services/device/device';
import { parseAppLink, type AppLink } from './links';

export interface IncomingLink {
  pendingLink: AppLink | undefined;
  clearPendingLink: () => void;
}

/** Holds the latest link or notification tap until the navigator opens it. It must outlive a change of session. */
export function useIncomingLink({ links, notifications }: Device): IncomingLink {
  const [pendingLink, setPendingLink] = useState<AppLink>();

  useEffect(() => {
    function holdLink(url: string | null): void {
      const link = url ? parseAppLink(url) : undefined;
      if (link) {
        setPendingLink(link);
      }
    }

    void links.getInitialUrl().then(holdLink);
    const unsubscribeFromLinks = links.subscribe(holdLink);
    const unsubscribeFromTaps = notifications.subscribeToTaps(holdLink);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [links, notifications]);

  const clearPendingLink = useCallback(() => setPendingLink(undefined), []);
  return { pendingLink, clearPendingLink };
}
