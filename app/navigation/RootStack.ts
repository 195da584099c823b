import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/src/types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
