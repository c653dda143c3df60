import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';
import { Stack } from '../navigators';
import type { DiscoveryParamList } from '../routes';

export const DISCOVERY_LINK_PATHS: PathConfigMap<DiscoveryParamList> = {
  Scan: 'scan',
  Assistant: 'assistant',
};

export function renderDiscoveryScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
    </Stack.Group>
  );
}
