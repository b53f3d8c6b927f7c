import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { SegmentedControl, Text } from '../../../components';
import { describeKey } from '../../../screen-viewer/key-names';
import { getShortcuts, type Shortcut } from '../../../screen-viewer/shortcuts';
import { useServices } from '../../../services';
import { RemoteKey, type KeyboardProps } from '../components/RemoteKey';

const PAGES = ['shortcuts', 'keys'] as const;
const KEY_ROWS = [
  ['F1', 'F2', 'F3', 'F4', 'F5', 'F6'],
  ['F7', 'F8', 'F9', 'F10', 'F11', 'F12'],
  ['Insert', 'Home', 'PageUp', 'Backspace', 'ArrowUp', 'Enter'],
  ['Delete', 'End', 'PageDown', 'ArrowLeft', 'ArrowDown', 'ArrowRight'],
];

interface ShortcutButtonProps extends KeyboardProps {
  shortcut: Shortcut;
}

function ShortcutButton({
  shortcut,
  input,
  platform,
  disabled,
}: ShortcutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { name, key, modifiers } = shortcut;
  const title = t(`screen.shortcut.${name}`);
  return (
    <Pressable
      role="button"
      aria-label={title}
      disabled={disabled}
      onPress={() => {
        haptics.trigger('selection');
        input.pressKey(key, modifiers);
      }}
      className={clsx(
        'min-h-11 grow basis-[30%] items-center justify-center rounded-lg bg-card px-1 active:bg-input',
        disabled && 'opacity-40',
      )}
    >
      <Text
        variant="detail"
        color="foreground"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="font-semibold"
      >
        {title}
      </Text>
      <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {[...modifiers, key]
          .map(part => describeKey(part, platform).legend)
          .join(' ')}
      </Text>
    </Pressable>
  );
}

/** Shortcuts for the computer's operating system, function keys and navigation keys. */
export function KeyPanel(keyboard: KeyboardProps): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState<(typeof PAGES)[number]>('shortcuts');
  return (
    <View className="h-[308px] max-h-[50%]">
      <ScrollView contentContainerClassName="gap-1.5 px-2 pt-1.5">
        <SegmentedControl
          values={PAGES}
          value={page}
          getLabel={option => t(`screen.keys.${option}`)}
          onChange={setPage}
        />
        {page === 'shortcuts' ? (
          <View className="flex-row flex-wrap gap-1.5">
            {getShortcuts(keyboard.platform).map(shortcut => (
              <ShortcutButton
                key={shortcut.name}
                shortcut={shortcut}
                {...keyboard}
              />
            ))}
          </View>
        ) : (
          KEY_ROWS.map(row => (
            <View key={row[0]} className="flex-row gap-1.5">
              {row.map(name => (
                <RemoteKey
                  key={name}
                  name={name}
                  className="flex-1 bg-card"
                  {...keyboard}
                />
              ))}
            </View>
          ))
        )}
      </ScrollView>
    </View>
  );
}
