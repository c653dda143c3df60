import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppParamList, TabParamList } from './routes';

export const Stack = createNativeStackNavigator<AppParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();
