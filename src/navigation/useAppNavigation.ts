import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParamList } from './routes';

export type AppNavigation = NativeStackNavigationProp<AppParamList>;

/** Actions that a tab cannot handle bubble up to the stack, so this type also holds inside the tabs. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
