import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyCap } from '../../../components';
import { describeKey } from '../../../screen-viewer/key-names';
import { MODIFIERS } from '../../../screen-viewer/sticky-modifiers';
import { RemoteKey, type KeyboardProps } from '../components/RemoteKey';
import { useObservable } from '../../../store/hooks';

const KEY_CLASS = 'min-w-11 grow basis-0';
/** The arrows form an inverted T. The panel's toggle ends the first row. */
const KEY_ROWS = [
  ['Escape', 'Tab', 'Shift', 'Enter', 'ArrowUp'],
  ['Control', 'Alt', 'Meta', 'ArrowLeft', 'ArrowDown', 'ArrowRight'],
];
const SINGLE_ROW = [
  ...['Escape', 'Tab', ...MODIFIERS],
  ...['ArrowLeft', 'ArrowDown', 'ArrowUp', 'ArrowRight'],
];
/** In a lower window, two rows and the keyboard would leave no room for the picture. */
const MIN_TWO_ROW_HEIGHT = 640;

interface KeyBarProps extends KeyboardProps {
  isTyping: boolean;
  isPanelOpen: boolean;
  onTogglePanel: () => void;
}

/** The keys that a phone's keyboard lacks. */
export function KeyBar({
  isTyping,
  isPanelOpen,
  onTogglePanel,
  ...keyboard
}: KeyBarProps): ReactElement {
  const { t } = useTranslation();
  const { input, platform, disabled } = keyboard;
  const modifiers = useObservable(input.modifiers);
  const { width, height } = useWindowDimensions();
  const isCrowded = isTyping || isPanelOpen || width > height;
  const hasTwoRows = height >= MIN_TWO_ROW_HEIGHT || !isCrowded;

  function renderKey(name: string): ReactElement {
    const modifier = MODIFIERS.find(item => item === name);
    if (modifier === undefined) {
      return (
        <RemoteKey key={name} name={name} className={KEY_CLASS} {...keyboard} />
      );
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
        className={KEY_CLASS}
        onPress={() => input.toggleModifier(modifier)}
      />
    );
  }

  const panelToggle = (
    <KeyCap
      label={t(isPanelOpen ? 'screen.keys.fewer' : 'screen.keys.more')}
      icon={isPanelOpen ? ChevronDown : Ellipsis}
      disabled={disabled}
      className={hasTwoRows ? KEY_CLASS : 'w-11'}
      onPress={onTogglePanel}
    />
  );
  return hasTwoRows ? (
    <View className="w-full max-w-[560px] self-center px-2 pt-1">
      {KEY_ROWS.map((row, index) => (
        <View key={row[0]} className="flex-row gap-1.5">
          {row.map(renderKey)}
          {index === 0 && panelToggle}
        </View>
      ))}
    </View>
  ) : (
    <View className="flex-row pt-1">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="grow"
      >
        {SINGLE_ROW.map(renderKey)}
      </ScrollView>
      {panelToggle}
    </View>
  );
}
