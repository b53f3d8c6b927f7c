import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Device } from '../../../api/types';
import { ConfirmDialog, Screen } from '../../../components';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useObservable } from '../../../store/hooks';
import { StatusChip } from '../components/StatusChip';
import { StopButton } from '../components/StopButton';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useStopViewing } from '../hooks/useStopViewing';
import { StatusOverlay } from './StatusOverlay';

interface ViewerLayoutProps {
  viewer: ScreenViewer;
  device: Device;
  /** A button beside Stop. */
  action?: ReactNode;
  keys?: ReactNode;
  toolbar?: ReactNode;
  /** The canvas. */
  children: ReactNode;
}

/**
 * In portrait the controls are above and below the picture. In landscape they form a rail, and the
 * picture gets the full height. The canvas keeps its position in the tree, so a rotation remounts no image.
 */
export function ViewerLayout({
  viewer,
  device,
  action,
  keys,
  toolbar,
  children,
}: ViewerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { requestStop, isConfirming, confirmStop, cancelStop } = useStopViewing(
    viewer.session,
    device.id,
  );
  const isLandscape = useIsLandscape();
  const { state } = useObservable(viewer.session.status);
  const isFinished = state === 'ended' || state === 'failed';
  const status = (
    <StatusChip session={viewer.session} isCompact={isLandscape} />
  );
  const stopButton = (
    <StopButton isFinished={isFinished} onPress={requestStop} />
  );
  return (
    <Screen scroll={false} background="black">
      <View className={clsx('flex-1', isLandscape ? 'flex-row' : 'flex-col')}>
        <View className="flex-1">
          {!isLandscape && (
            <View className="flex-row items-center gap-2 px-4 py-1">
              {status}
              <View className="grow" />
              {!isFinished && action}
              {stopButton}
            </View>
          )}
          <View className="flex-1">
            {children}
            <StatusOverlay viewer={viewer} deviceName={device.name} />
          </View>
          {!isFinished && keys}
        </View>
        {isLandscape ? (
          <ScrollView
            keyboardShouldPersistTaps="always"
            showsVerticalScrollIndicator={false}
            className="grow-0"
            contentContainerClassName="grow items-center px-2 py-1"
          >
            {stopButton}
            {!isFinished && status}
            {!isFinished && action}
            <View className="grow justify-center">
              {!isFinished && toolbar}
            </View>
          </ScrollView>
        ) : (
          toolbar &&
          !isFinished && <View className="pb-2 pt-1.5">{toolbar}</View>
        )}
      </View>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('screen.stop.title')}
        message={t('screen.stop.message', { name: device.name })}
        confirmLabel={t('screen.stop.confirm')}
        cancelLabel={t('screen.stop.cancel')}
        onConfirm={confirmStop}
        onCancel={cancelStop}
      />
    </Screen>
  );
}
