import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetHealthQuery } from '../../api/generated/endpoints';
import {
  AppIcon,
  BackHeader,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { PROTOCOL_VERSION } from '../../realtime/hub-socket';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const { data: health } = useGetHealthQuery();
  const savedHubVersion = useAppSelector(state => state.hub.version);
  return (
    <Screen header={<BackHeader title={t('settings.about')} />}>
      <View className="items-center gap-1 py-4">
        <AppIcon />
        <Text variant="heading" className="mt-3">
          {t('auth.appName')}
        </Text>
        <Text color="muted" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      <Section title={t('about.versions')} dividers="text">
        <Row title={t('about.app')} value={deviceInfo.appVersion} />
        <Row
          title={t('settings.hub')}
          value={health?.version ?? savedHubVersion ?? t('about.unknown')}
        />
        <Row title={t('about.protocol')} value={String(PROTOCOL_VERSION)} />
      </Section>
      <Section title={t('about.legal')} footer={t('about.privacy')}>
        <Row
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
    </Screen>
  );
}
