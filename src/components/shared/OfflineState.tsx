import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

/** For content that has no cached copy. Queries resume by themselves on reconnect. */
export function OfflineState({ isCompact }: { isCompact?: boolean }): ReactElement {
  return (
    <EmptyState
      illustration="offline"
      title="No connection"
      message="This loads as soon as you are back online."
      isCompact={isCompact}
    />
  );
}
