import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Device } from '../../../api/types';
import { useBackHandler, useToast } from '../../../components';
import { getUnavailableReason } from '../../../devices/device-availability';
import { getActiveModifiers } from '../../../screen-viewer/sticky-modifiers';
import { useObservable } from '../../../store/hooks';
import { HiddenTextField } from '../components/HiddenTextField';
import { useCanvas } from '../hooks/useCanvas';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useScreenPreferences } from '../hooks/useScreenPreferences';
import { useScreenViewer } from '../hooks/useScreenViewer';
import { useShareScreenshot } from '../hooks/useShareScreenshot';
import { ClipboardSheet } from '../sheets/ClipboardSheet';
import { GesturesSheet } from '../sheets/GesturesSheet';
import { OptionsSheet } from '../sheets/OptionsSheet';
import { WindowsSheet } from '../sheets/WindowsSheet';
import { Canvas } from './Canvas';
import { KeyBar } from './KeyBar';
import { KeyPanel } from './KeyPanel';
import { Toolbar, type SheetName } from './Toolbar';
import { ViewerLayout } from './ViewerLayout';

/** In a lower window, the keyboard, two rows of keys and the toolbar would cover the picture. */
const MIN_TALL_WINDOW_HEIGHT = 700;

/** What is open at the bottom of the screen. Opening one closes the other. */
type Overlay = SheetName | 'keyboard' | 'keyPanel' | null;

interface ComputerViewerProps {
  device: Device;
}

export function ComputerViewer({ device }: ComputerViewerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLandscape = useIsLandscape();
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const [preferences, changePreferences] = useScreenPreferences();
  const [hasChosenViewOnly, setHasChosenViewOnly] = useState(false);
  const canControl = device.capabilities.includes('screenControl');
  const isViewOnly = hasChosenViewOnly || !canControl;

  const viewer = useScreenViewer(
    device.id,
    isViewOnly ? 'view' : 'control',
    preferences.quality,
  );
  const canvas = useCanvas(viewer);
  const shareScreenshot = useShareScreenshot(viewer, false);
  const isLive = useObservable(viewer.session.status).state === 'live';
  const hasInput = isLive && !isViewOnly;

  const [overlay, setOverlay] = useState<Overlay>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const closeKeyboard = useCallback(
    () => setOverlay(current => (current === 'keyboard' ? null : current)),
    [],
  );
  const toggleOverlay = (name: Overlay): void =>
    setOverlay(overlay === name ? null : name);
  const isTyping = overlay === 'keyboard' && hasInput;
  const isPanelOpen = overlay === 'keyPanel' && hasInput;
  const hasActiveModifier =
    getActiveModifiers(useObservable(viewer.input.modifiers)).length > 0;
  useBackHandler(closeOverlay, isPanelOpen);

  function handleToggleTrackpad(): void {
    const inputMode = preferences.inputMode === 'touch' ? 'trackpad' : 'touch';
    changePreferences({ inputMode });
    showToast(t(`screen.mode.${inputMode}.hint`));
  }

  const keyboard = {
    input: viewer.input,
    platform: device.platform,
    disabled: !hasInput,
  };
  const hasToolbar = isLandscape || !isShort || !(isTyping || isPanelOpen);
  const hasKeyBar =
    !isViewOnly &&
    (!isLandscape || isTyping || isPanelOpen || hasActiveModifier);
  return (
    <>
      <ViewerLayout
        viewer={viewer}
        device={device}
        keys={
          <>
            {hasKeyBar && (
              <KeyBar
                {...keyboard}
                hasOneRow={isLandscape && isShort}
                isPanelOpen={isPanelOpen}
                onTogglePanel={() => toggleOverlay('keyPanel')}
                onHideKeyboard={
                  isTyping && !hasToolbar ? closeKeyboard : undefined
                }
              />
            )}
            {isPanelOpen && <KeyPanel {...keyboard} />}
            {isTyping && (
              <HiddenTextField
                input={viewer.input}
                hasAutocorrect={preferences.hasAutocorrect}
                onDismiss={closeKeyboard}
              />
            )}
          </>
        }
        toolbar={
          hasToolbar && (
            <Toolbar
              isVertical={isLandscape}
              isLive={isLive}
              canControl={canControl}
              isViewOnly={isViewOnly}
              isTyping={isTyping}
              isTrackpad={preferences.inputMode === 'trackpad'}
              onToggleKeyboard={() => toggleOverlay('keyboard')}
              onToggleTrackpad={handleToggleTrackpad}
              onTakeControl={() => setHasChosenViewOnly(false)}
              onOpenSheet={setOverlay}
            />
          )
        }
      >
        <Canvas
          viewer={viewer}
          controller={canvas}
          mode={hasInput ? preferences.inputMode : 'view'}
          hasPointer
          label={t('screen.picture', { name: device.name })}
        />
      </ViewerLayout>
      {overlay === 'windows' && (
        <WindowsSheet
          viewer={viewer}
          canvas={canvas}
          platform={device.platform}
          isViewOnly={isViewOnly}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'clipboard' && (
        <ClipboardSheet
          viewer={viewer}
          platform={device.platform}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'options' && (
        <OptionsSheet
          isLive={isLive}
          controlUnavailableReason={
            canControl
              ? undefined
              : getUnavailableReason(device, 'screenControl', 'online')
          }
          isViewOnly={isViewOnly}
          onChangeViewOnly={setHasChosenViewOnly}
          onShareScreenshot={shareScreenshot}
          onShowGestures={() => setOverlay('gestures')}
          onClose={closeOverlay}
        />
      )}
      {(overlay === 'gestures' ||
        (hasInput && !preferences.hasSeenGestures)) && (
        <GesturesSheet
          mode={preferences.inputMode}
          onChangeMode={inputMode => changePreferences({ inputMode })}
          onClose={() => {
            changePreferences({ hasSeenGestures: true });
            closeOverlay();
          }}
        />
      )}
    </>
  );
}
