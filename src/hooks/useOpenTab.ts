import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from '@/navigation/routes';

/** Returns a function that leaves any pushed screens and shows a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
