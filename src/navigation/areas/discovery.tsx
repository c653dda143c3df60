import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack } from '../navigators';

export type DiscoveryParamList = {
  Scan: undefined;
  Assistant: undefined;
};

export const DISCOVERY_LINK_PATHS: PathConfigMap<DiscoveryParamList> = {
  Scan: 'scan',
};

export function renderDiscoveryScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
