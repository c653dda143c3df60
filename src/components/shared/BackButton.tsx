import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement | null {
  const navigation = useNavigation();
  return navigation.canGoBack() ? (
    <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
  ) : null;
}
