import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {EmailCodeScreen} from 'src/components/screens/EmailCode';
import {SignInScreen} from 'src/components/screens/SignIn';

import {ThemedNavigationContainer} from './ThemedNavigationContainer';
import type {SignedOutStackParamList} from './types';

const Stack = createNativeStackNavigator<SignedOutStackParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
