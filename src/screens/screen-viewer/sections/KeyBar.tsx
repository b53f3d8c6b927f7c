import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyCap } from '../../../components';
import { describeKey } from '../../../screen-viewer/key-names';
import { MODIFIERS } from '../../../screen-viewer/sticky-modifiers';
import { RemoteKey, type KeyboardProps } from '../components/RemoteKey';
import { useObservable } from '../../../store/hooks';

/** With the up arrow above it, the arrows form an inverted T. */
const BOTTOM_ROW = [
  'Control',
  'Alt',
  'Meta',
  'ArrowLeft',
  'ArrowDown',
  'ArrowRight',
];
const SINGLE_ROW = [
  ...['Escape', 'Tab', ...MODIFIERS],
  ...['ArrowLeft', 'ArrowDown', 'ArrowUp', 'ArrowRight'],
];

interface KeyBarProps extends KeyboardProps {
  hasOneRow: boolean;
  isPanelOpen: boolean;
  onTogglePanel: () => void;
  /** Given while the toolbar is hidden. Its key replaces Enter, which the keyboard has too. */
  onHideKeyboard?: () => void;
}

/** The keys that a phone's keyboard lacks. */
export function KeyBar({
  hasOneRow,
  isPanelOpen,
  onTogglePanel,
  onHideKeyboard,
  ...keyboard
}: KeyBarProps): ReactElement {
  const { t } = useTranslation();
  const { input, platform, disabled } = keyboard;
  const modifiers = useObservable(input.modifiers);

  function renderKey(name: string): ReactElement {
    const modifier = MODIFIERS.find(item => item === name);
    if (modifier === undefined) {
      return <RemoteKey key={name} name={name} {...keyboard} />;
    }
    const { label, legend } = describeKey(modifier, platform);
    return (
      <KeyCap
        key={modifier}
        label={label}
        text={legend}
        icon={modifier === 'Shift' ? ArrowBigUp : undefined}
        sticky={modifiers[modifier]}
        disabled={disabled}
        onPress={() => input.toggleModifier(modifier)}
      />
    );
  }

  const panelToggle = (
    <KeyCap
      label={t(isPanelOpen ? 'screen.keys.fewer' : 'screen.keys.more')}
      icon={isPanelOpen ? ChevronDown : Ellipsis}
      disabled={disabled}
      onPress={onTogglePanel}
    />
  );
  if (hasOneRow) {
    return (
      <View className="flex-row pt-1">
        {SINGLE_ROW.map(renderKey)}
        {panelToggle}
      </View>
    );
  }
  return (
    <View className="w-full max-w-[560px] self-center px-2 pt-1">
      <View className="flex-row gap-1.5">
        {['Escape', 'Tab', 'Shift'].map(renderKey)}
        {onHideKeyboard ? (
          <KeyCap
            label={t('screen.toolbar.hideKeyboard')}
            icon={KeyboardOff}
            onPress={onHideKeyboard}
          />
        ) : (
          renderKey('Enter')
        )}
        {renderKey('ArrowUp')}
        {panelToggle}
      </View>
      <View className="flex-row gap-1.5">{BOTTOM_ROW.map(renderKey)}</View>
    </View>
  );
}
