import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components';

interface SelectionBarProps {
  placement: 'top' | 'bottom';
  onCopy(): void;
  onSelectAll(): void;
  onAskAgent(): void;
}

export function SelectionBar({
  placement,
  onCopy,
  onSelectAll,
  onAskAgent,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-x-2 items-center',
        placement === 'top' ? 'top-2' : 'bottom-2',
      )}
    >
      <View
        role="toolbar"
        className="flex-row flex-wrap justify-center gap-x-1 rounded-[22px] bg-input px-2"
      >
        <Button variant="plain" label={t('common.copy')} onPress={onCopy} />
        <Button
          variant="plain"
          label={t('terminal.selection.all')}
          onPress={onSelectAll}
        />
        <Button
          variant="plain"
          label={t('terminal.selection.askAgent')}
          onPress={onAskAgent}
        />
      </View>
    </View>
  );
}
