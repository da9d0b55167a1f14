import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { RootParamList } from '@/navigation/routes';

/** Signs in with the route's `token`, which a deep link sets. */
export function useSignInLink(): AsyncAction<[token: string]> {
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList, 'SignIn'>>();
  const token = useRoute<RouteProp<RootParamList, 'SignIn'>>().params?.token;
  const signIn = useAsyncAction(useServices().account.signInWithLink);

  const consumeToken = useEffectEvent((linkToken: string) => {
    // Clearing the parameter lets the same link be opened again after a connection failure.
    navigation.setParams({ token: undefined });
    void signIn.runAction(linkToken);
  });
  useEffect(() => {
    if (token) consumeToken(token);
  }, [token]);

  return signIn;
}
