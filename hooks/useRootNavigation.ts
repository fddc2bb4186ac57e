import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

export function useRootNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}
