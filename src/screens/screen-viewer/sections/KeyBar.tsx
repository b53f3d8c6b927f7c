import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyCap } from '../../../components';
import { describeKey } from '../../../screen-viewer/key-names';
import { MODIFIERS } from '../../../screen-viewer/sticky-modifiers';
import { RemoteKey, type KeyboardProps } from '../components/RemoteKey';
import { useObservable } from '../../../store/hooks';

const LEADING_KEYS = ['Escape', 'Tab'];
const ARROW_KEYS = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'];
const KEY_CLASS = 'min-w-11 grow';

interface KeyBarProps extends KeyboardProps {
  isPanelOpen: boolean;
  onTogglePanel: () => void;
}

/** The keys that a phone's keyboard lacks. The row scrolls where it is wider than the phone. */
export function KeyBar({
  isPanelOpen,
  onTogglePanel,
  ...keyboard
}: KeyBarProps): ReactElement {
  const { t } = useTranslation();
  const { input, platform, disabled } = keyboard;
  const modifiers = useObservable(input.modifiers);
  const renderKey = (name: string): ReactElement => (
    <RemoteKey key={name} name={name} className={KEY_CLASS} {...keyboard} />
  );
  return (
    <View className="flex-row pt-1">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="grow"
      >
        {LEADING_KEYS.map(renderKey)}
        {MODIFIERS.map(modifier => {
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
        })}
        {ARROW_KEYS.map(renderKey)}
      </ScrollView>

      <KeyCap
        label={t(isPanelOpen ? 'screen.keys.fewer' : 'screen.keys.more')}
        icon={isPanelOpen ? ChevronDown : ChevronUp}
        disabled={disabled}
        className="w-11"
        onPress={onTogglePanel}
      />
    </View>
  );
}
