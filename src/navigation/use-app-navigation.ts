import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Typed access to the root stack, from a pushed screen or from a tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
