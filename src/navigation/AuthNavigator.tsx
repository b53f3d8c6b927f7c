import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PortalHost } from '../components';
import { EmailCodeScreen } from '../screens/sign-in/EmailCodeScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import type { AuthParams } from './types';

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator(): ReactElement {
  return (
    <PortalHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailCode" getComponent={() => EmailCodeScreen} />
      </Stack.Navigator>
    </PortalHost>
  );
}
