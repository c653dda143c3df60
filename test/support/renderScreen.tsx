import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, type QueryKey } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { PlatformProviders } from '../../src/components/app/PlatformProviders';
import { OverlayProvider } from '../../src/components/shared/OverlayProvider';
import { createQueryClient } from '../../src/services/core/queryClient';
import { startServices, type ServiceOptions } from './startServices';

const TestStack = createNativeStackNavigator();

interface RenderScreenOptions extends ServiceOptions {
  params?: object;
  queryData?: [QueryKey, unknown][];
  isOffline?: boolean;
}

function createTestQueryClient(queryData: [QueryKey, unknown][]) {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });
  queryData.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  return queryClient;
}

/**
 * Renders one screen or component inside the app's providers; query it through Testing Library's `screen`.
 * No other route exists, so each attempt to navigate is recorded in `navigationActions`.
 */
export async function renderScreen<Props>(Screen: ComponentType<Props>, options: RenderScreenOptions = {}) {
  const { api, device } = await startServices(options);
  const queryClient = createTestQueryClient(options.queryData ?? []);
  const navigationActions: NavigationAction[] = [];
  if (options.isOffline) {
    device.network.setConnected(false);
  }

  await renderAsync(
    <PlatformProviders device={device}>
      <QueryClientProvider client={queryClient}>
        <OverlayProvider>
          <NavigationContainer onUnhandledAction={action => navigationActions.push(action)}>
            <TestStack.Navigator screenOptions={{ headerShown: false }}>
              <TestStack.Screen name="ScreenUnderTest" component={Screen} initialParams={options.params} />
            </TestStack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </QueryClientProvider>
    </PlatformProviders>,
  );

  return { api, device, queryClient, navigationActions };
}
