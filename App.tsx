import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { AppErrorBoundary } from './src/components/app/AppErrorBoundary';
import { MemberQueryProvider } from './src/components/app/MemberQueryProvider';
import { PlatformProviders } from './src/components/app/PlatformProviders';
import { SessionEffects } from './src/components/app/SessionEffects';
import { OverlayProvider } from './src/components/shared/OverlayProvider';
import { useAppStartup } from './src/hooks/core/useAppStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { useIncomingLink } from './src/navigation/useIncomingLink';
import type { Runtime } from './src/services/core/runtime';
import { useSessionStore } from './src/store/session.store';

export function App({ apiBaseUrl, device }: Runtime): ReactElement {
  const isReady = useAppStartup({ apiBaseUrl, device });
  const incomingLink = useIncomingLink(device);
  const memberId = useSessionStore(state => state.session?.member.id);
  const isSignedIn = memberId !== undefined;

  return (
    <PlatformProviders device={device}>
      <StatusBar barStyle="dark-content" />
      {isReady && (
        // The key discards every screen, sheet and cached query when the member changes.
        <MemberQueryProvider key={memberId} memberId={memberId}>
          <AppErrorBoundary>
            <OverlayProvider>
              {isSignedIn && <SessionEffects />}
              <AppNavigator isSignedIn={isSignedIn} {...incomingLink} />
            </OverlayProvider>
          </AppErrorBoundary>
        </MemberQueryProvider>
      )}
    </PlatformProviders>
  );
}
