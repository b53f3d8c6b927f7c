import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, usePendingAction, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { useColors } from '../../../theme';

interface ActionRowProps extends ComponentProps<typeof Row> {
  onPress: () => Promise<void>;
}

/** A row that runs a request: it shows progress, cannot fire twice, and reports a failure in a toast. */
export function ActionRow({ onPress, ...rowProps }: ActionRowProps): ReactElement {
  const colors = useColors();
  const showToast = useToast();
  const [handlePress, isPending] = usePendingAction(() => onPress().catch(error => showToast(getErrorMessage(error), 'danger')));
  return <Row {...rowProps} onPress={handlePress} accessory={isPending ? <ActivityIndicator color={colors.muted} /> : null} />;
}
