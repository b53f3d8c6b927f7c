import AppWindow from 'lucide-react-native/icons/app-window';
import Monitor from 'lucide-react-native/icons/monitor';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChoiceRow,
  EmptyState,
  ErrorState,
  Section,
  SectionLabel,
  Sheet,
  SkeletonRows,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import type {
  DevicePlatform,
  ScreenWindow,
} from '../../../screen-viewer/screen-types';
import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { ActionRow } from '../components/ActionRow';
import type { CanvasController } from '../hooks/useCanvas';
import { useObservable } from '../../../store/hooks';

interface WindowsSheetProps {
  viewer: ScreenViewer;
  canvas: CanvasController;
  platform: DevicePlatform;
  isViewOnly: boolean;
  onClose: () => void;
}

function WindowList({
  viewer: { session },
  canvas,
  platform,
  isViewOnly,
  onClose,
}: WindowsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [result, setResult] = useState<
    { windows: ScreenWindow[] } | { error: unknown }
  >();
  const loadWindows = useCallback(async () => {
    try {
      setResult(await session.getStream().request('screen:windows', {}));
    } catch (error) {
      setResult({ error });
    }
  }, [session]);
  useEffect(() => void loadWindows(), [loadWindows]);

  async function showWindow(remoteWindow: ScreenWindow): Promise<void> {
    // Raising a window changes the computer, so a view-only session only zooms to it.
    const { displayId, bounds } = isViewOnly
      ? remoteWindow
      : await session
          .getStream()
          .request('screen:raiseWindow', { windowId: remoteWindow.id });
    canvas.showRegion(displayId, bounds);
    onClose();
  }

  if (!result) {
    return <SkeletonRows />;
  }
  if ('error' in result) {
    return (
      <ErrorState
        title={t('screen.windows.failed')}
        message={getErrorMessage(result.error)}
        onRetry={loadWindows}
      />
    );
  }
  if (result.windows.length === 0) {
    return (
      <EmptyState
        icon={AppWindow}
        title={t('screen.windows.empty')}
        message={t(
          platform === 'linux'
            ? 'screen.windows.empty.detail.linux'
            : 'screen.windows.empty.detail',
        )}
      />
    );
  }
  return (
    <Card dividers="tile">
      {result.windows.map(remoteWindow => {
        const { id, title, application, isMinimized } = remoteWindow;
        return (
          <ActionRow
            key={id}
            icon={AppWindow}
            tone={isMinimized ? 'muted' : 'agent'}
            title={title || t('screen.windows.untitled')}
            detail={
              [application, isMinimized && t('screen.windows.minimized')]
                .filter(Boolean)
                .join(' · ') || undefined
            }
            disabled={isViewOnly && isMinimized}
            onPress={() => showWindow(remoteWindow)}
          />
        );
      })}
    </Card>
  );
}

export function WindowsSheet(props: WindowsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { viewer, canvas, onClose } = props;
  const displays = useObservable(viewer.session.displays);
  const shownDisplay = useObservable(viewer.display);
  return (
    <Sheet visible title={t('screen.windows')} onClose={onClose}>
      <Section title={t('screen.windows.displays')}>
        {displays.map(({ id, name, width, height, isPrimary }) => {
          const size = t('screen.windows.size', { width, height });
          return (
            <ChoiceRow
              key={id}
              icon={Monitor}
              title={name}
              detail={
                isPrimary && displays.length > 1
                  ? t('screen.windows.primary', { size })
                  : size
              }
              checked={id === shownDisplay?.id}
              onPress={() => {
                canvas.showRegion(id);
                onClose();
              }}
            />
          );
        })}
      </Section>
      <View>
        <SectionLabel title={t('screen.windows.windows')} />
        <WindowList {...props} />
      </View>
    </Sheet>
  );
}
