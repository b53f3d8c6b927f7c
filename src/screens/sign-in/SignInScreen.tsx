import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHubCheck } from '../../auth/useHubCheck';
import { AppIcon, Banner, Screen, Text } from '../../components';
import type { AuthParams } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { HubSection } from './HubSection';
import { SignInForm } from './SignInForm';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthParams, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const hubCheck = useHubCheck();
  const wasRevoked = useAppSelector(state => state.session.wasRevoked);
  return (
    <Screen>
      <View className="w-full max-w-[440px] grow self-center px-2">
        <View className="max-h-14 min-h-4 grow" />
        <AppIcon />
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          className="mt-5"
        >
          {t('auth.appName')}
        </Text>
        <Text color="muted" className="mb-7 mt-1">
          {t('auth.tagline')}
        </Text>
        {wasRevoked && (
          <View className="mb-3">
            <Banner
              icon={LogOut}
              tone="warning"
              title={t('auth.revoked.title')}
              detail={t('auth.revoked.detail')}
            />
          </View>
        )}
        <SignInForm
          hubResult={hubCheck.result}
          onCodeSent={email => navigation.navigate('EmailCode', { email })}
        />
        <View className="grow" />
        <HubSection {...hubCheck} />
      </View>
    </Screen>
  );
}
