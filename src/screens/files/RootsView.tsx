import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader, IconButton, Screen, SkeletonRows } from '../../components';
import { useDevice } from '../../devices/useDevice';
import { useFileSource } from '../../files/useFileSource';
import { useListing } from '../../files/useListing';
import { useAppNavigation } from '../../navigation/hooks';
import { FileErrorState } from './components/FileError';
import { RootSections } from './components/RootSections';
import { useTransferBar } from './hooks/useTransferBar';
import { NO_BREADCRUMBS, useFileNavigation } from './hooks/useFileNavigation';

interface RootsViewProps {
  deviceId: string;
}

export function RootsView({ deviceId }: RootsViewProps): ReactElement {
  const { t } = useTranslation();
  const transferBar = useTransferBar();
  const navigation = useAppNavigation();
  const device = useDevice(deviceId);
  const files = useFileSource(deviceId);
  const { page, error, reload, retry } = useListing(files, {});
  const { openEntry } = useFileNavigation(deviceId, NO_BREADCRUMBS);

  function renderContent(): ReactElement {
    if (files.localFiles) {
      return <files.localFiles.Roots />;
    }
    if (error) {
      return <FileErrorState error={error} onRetry={retry} />;
    }
    return page ? (
      <RootSections roots={page.items} onOpen={openEntry} />
    ) : (
      <View className="pt-3">
        <SkeletonRows rowCount={5} />
      </View>
    );
  }

  return (
    <Screen
      onRefresh={reload}
      footer={transferBar}
      header={
        <BackHeader
          title={t('files.title')}
          subtitle={device?.name}
          actions={
            <IconButton
              icon={ArrowLeftRight}
              label={t('transfers.title')}
              onPress={() => navigation.navigate('Transfers')}
            />
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
