import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../../api/types';
import { IconButton } from '../../../components';
import { useObservable } from '../../../store/hooks';
import { useCanvas } from '../hooks/useCanvas';
import { useRequestAction } from '../hooks/useRequestAction';
import { useScreenPreferences } from '../hooks/useScreenPreferences';
import { useScreenViewer } from '../hooks/useScreenViewer';
import { useShareScreenshot } from '../hooks/useShareScreenshot';
import { Canvas } from './Canvas';
import { ViewerLayout } from './ViewerLayout';

interface PhoneViewerProps {
  device: Device;
}

/** Watches another phone's share. A phone takes no input, so there is no input bar. */
export function PhoneViewer({ device }: PhoneViewerProps): ReactElement {
  const { t } = useTranslation();
  const [{ quality }] = useScreenPreferences();
  const viewer = useScreenViewer(device.id, 'view', quality);
  const canvas = useCanvas(viewer);
  const isLive = useObservable(viewer.session.status).state === 'live';
  const [handleScreenshot, isSharing] = useRequestAction(
    useShareScreenshot(viewer, true),
  );
  return (
    <ViewerLayout
      viewer={viewer}
      device={device}
      action={
        <IconButton
          icon={Camera}
          label={t('screen.options.screenshot')}
          color="foreground"
          busy={isSharing}
          disabled={!isLive}
          onPress={handleScreenshot}
        />
      }
    >
      <Canvas
        viewer={viewer}
        controller={canvas}
        mode="view"
        hasPointer={false}
        label={t('screen.picture', { name: device.name })}
      />
    </ViewerLayout>
  );
}
