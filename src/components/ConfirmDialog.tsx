import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { Portal } from './Portal';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  /** While a returned promise is pending, the confirm button is busy. */
  onConfirm: () => unknown;
  onCancel: () => void;
  /** A third choice, between confirming and cancelling. */
  alternative?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  error,
  onConfirm,
  onCancel,
  alternative,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <Overlay placement="center" onClose={onCancel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          className="rounded-[20px] border border-input bg-background"
          contentContainerClassName="gap-3 p-5"
        >
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
          {children}
          <ErrorText message={error} />
          <View className="mt-2 gap-2">
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
            />
            {alternative && <Button {...alternative} variant="secondary" />}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Overlay>
    </Portal>
  );
}
