import { clsx } from 'clsx';
import AppWindow from 'lucide-react-native/icons/app-window';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Eye from 'lucide-react-native/icons/eye';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components';

export type SheetName = 'windows' | 'clipboard' | 'options' | 'gestures';

function ToolButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <IconButton
      variant={props.selected ? 'primary' : 'plain'}
      color="foreground"
      {...props}
    />
  );
}

interface ToolbarProps {
  isVertical: boolean;
  isLive: boolean;
  canControl: boolean;
  isViewOnly: boolean;
  isTyping: boolean;
  isTrackpad: boolean;
  onToggleKeyboard: () => void;
  onToggleTrackpad: () => void;
  onTakeControl: () => void;
  onOpenSheet: (sheet: SheetName) => void;
}

export function Toolbar({
  isVertical,
  isLive,
  canControl,
  isViewOnly,
  isTyping,
  isTrackpad,
  onToggleKeyboard,
  onToggleTrackpad,
  onTakeControl,
  onOpenSheet,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="toolbar"
      className={clsx(
        'self-center rounded-full bg-card',
        isVertical ? 'flex-col gap-1 p-1' : 'flex-row gap-2 px-2 py-1.5',
      )}
    >
      {isViewOnly ? (
        canControl && (
          <ToolButton
            icon={Eye}
            label={t('screen.toolbar.takeControl')}
            selected
            onPress={onTakeControl}
          />
        )
      ) : (
        <>
          <ToolButton
            icon={Keyboard}
            label={t(
              isTyping
                ? 'screen.toolbar.hideKeyboard'
                : 'screen.toolbar.showKeyboard',
            )}
            selected={isTyping}
            disabled={!isLive}
            onPress={onToggleKeyboard}
          />
          <ToolButton
            icon={MousePointer}
            label={t('screen.toolbar.trackpad')}
            selected={isTrackpad}
            disabled={!isLive}
            onPress={onToggleTrackpad}
          />
        </>
      )}
      <ToolButton
        icon={AppWindow}
        label={t('screen.windows')}
        disabled={!isLive}
        onPress={() => onOpenSheet('windows')}
      />
      {!isViewOnly && (
        <ToolButton
          icon={Clipboard}
          label={t('screen.clipboard')}
          disabled={!isLive}
          onPress={() => onOpenSheet('clipboard')}
        />
      )}
      <ToolButton
        icon={SlidersHorizontal}
        label={t('screen.options')}
        onPress={() => onOpenSheet('options')}
      />
    </View>
  );
}
