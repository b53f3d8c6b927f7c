import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, ErrorState, Screen } from '../../components';
import { useDevice } from '../../devices/useDevice';
import type { ScreenProps } from '../../navigation/types';
import { DarkScope } from '../../theme';
import { ComputerViewer } from './sections/ComputerViewer';
import { PhoneViewer } from './sections/PhoneViewer';

export function ScreenViewerScreen({
  route,
}: ScreenProps<'ScreenViewer'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  const Viewer = device?.kind === 'phone' ? PhoneViewer : ComputerViewer;
  return (
    <DarkScope>
      {device ? (
        <Viewer key={device.id} device={device} />
      ) : (
        <Screen header={<BackHeader title={t('screen.title')} />}>
          <ErrorState
            title={t('screen.failed')}
            message={t('devices.reason.removed')}
          />
        </Screen>
      )}
    </DarkScope>
  );
}
