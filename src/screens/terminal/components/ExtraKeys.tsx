import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import SquareCode from 'lucide-react-native/icons/square-code';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { KeyCap } from '../../../components';
import type { KeyName, Modifiers } from '../../../terminal/keys';
import type { KeyInput } from '../hooks/useKeyInput';

const ARROW_ICONS = {
  left: ArrowLeft,
  down: ArrowDown,
  up: ArrowUp,
  right: ArrowRight,
} satisfies Record<string, LucideIcon>;
const NAVIGATION_KEYS = [
  'home',
  'end',
  'pageUp',
  'pageDown',
  'delete',
  'backTab',
] as const;
const FUNCTION_KEYS: KeyName[] = [
  'f1',
  'f2',
  'f3',
  'f4',
  'f5',
  'f6',
  'f7',
  'f8',
  'f9',
  'f10',
  'f11',
  'f12',
];
const SYMBOLS = [...':$&*_=\\{}[]<>`!#^%;()'];
const SCROLLING_KEY_CLASS = 'w-11';

interface ExtraKeysProps {
  keys: KeyInput;
  /** Puts the keys in one row, for a window with little height. */
  isCompact: boolean;
  onPaste(): void;
  onSnippets(): void;
}

export function ExtraKeys({
  keys,
  isCompact,
  onPaste,
  onSnippets,
}: ExtraKeysProps): ReactElement {
  const { t } = useTranslation();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const renderKey = (
    key: 'escape' | 'tab' | (typeof NAVIGATION_KEYS)[number],
  ): ReactElement => (
    <KeyCap
      key={key}
      label={t(`terminal.key.${key}`)}
      text={t(`terminal.keyCap.${key}`)}
      onPress={() => keys.pressKey(key)}
    />
  );
  const renderSymbol = (symbol: string, className?: string): ReactElement => (
    <KeyCap
      key={symbol}
      label={symbol}
      className={className}
      onPress={() => keys.typeText(symbol)}
    />
  );
  const renderArrow = (key: keyof typeof ARROW_ICONS): ReactElement => (
    <KeyCap
      repeat
      label={t(`terminal.key.${key}`)}
      icon={ARROW_ICONS[key]}
      onPress={() => keys.pressKey(key)}
    />
  );
  const renderModifier = (name: keyof Modifiers): ReactElement => (
    <KeyCap
      label={t(`terminal.key.${name}`)}
      text={t(`terminal.keyCap.${name}`)}
      sticky={keys.modifiers[name]}
      onPress={() => keys.toggleModifier(name)}
      onLongPress={() => keys.lockModifier(name)}
    />
  );
  const symbolKeys = [...'/|-~'].map(symbol => renderSymbol(symbol));
  const pasteKey = (
    <KeyCap
      label={t('terminal.paste')}
      icon={ClipboardPaste}
      onPress={onPaste}
    />
  );
  const panelKey = (
    <KeyCap
      label={t('terminal.key.more')}
      icon={Braces}
      sticky={isPanelOpen ? 'once' : 'off'}
      onPress={() => setIsPanelOpen(!isPanelOpen)}
    />
  );

  return (
    <View className="px-1.5">
      {isPanelOpen && (
        <View className="mb-1 mt-0.5 overflow-hidden rounded-control bg-background">
          <View className="flex-row">
            {NAVIGATION_KEYS.map(renderKey)}
            <KeyCap
              label={t('terminal.snippets.title')}
              icon={SquareCode}
              onPress={onSnippets}
            />
          </View>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
          >
            <View className={isCompact ? 'flex-row' : undefined}>
              <View className="flex-row">
                {FUNCTION_KEYS.map(key => (
                  <KeyCap
                    key={key}
                    label={key.toUpperCase()}
                    className={SCROLLING_KEY_CLASS}
                    onPress={() => keys.pressKey(key)}
                  />
                ))}
              </View>
              <View className="flex-row">
                {SYMBOLS.map(symbol =>
                  renderSymbol(symbol, SCROLLING_KEY_CLASS),
                )}
              </View>
            </View>
          </ScrollView>
        </View>
      )}
      {isCompact ? (
        <View className="flex-row">
          {renderKey('escape')}
          {renderKey('tab')}
          {renderModifier('ctrl')}
          {renderModifier('alt')}
          {symbolKeys}
          {panelKey}
          {pasteKey}
          {renderArrow('left')}
          {renderArrow('down')}
          {renderArrow('up')}
          {renderArrow('right')}
        </View>
      ) : (
        <>
          <View className="flex-row">
            {renderKey('escape')}
            {symbolKeys}
            {renderArrow('up')}
            {pasteKey}
          </View>
          <View className="flex-row">
            {renderKey('tab')}
            {renderModifier('ctrl')}
            {renderModifier('alt')}
            {panelKey}
            {renderArrow('left')}
            {renderArrow('down')}
            {renderArrow('right')}
          </View>
        </>
      )}
    </View>
  );
}
