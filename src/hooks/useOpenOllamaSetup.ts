import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves any pushed screens and shows the Ollama card of the Models tab. */
export function useOpenOllamaSetup(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'Models', params: { section: 'ollama' } }, { pop: true });
}
