import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../components';
import { useColors } from '../../../theme';
import { useRequestAction } from '../hooks/useRequestAction';

interface ActionRowProps extends ComponentProps<typeof Row> {
  onPress: () => Promise<void>;
}

/** A row that runs a request and shows its progress. */
export function ActionRow({
  onPress,
  ...rowProps
}: ActionRowProps): ReactElement {
  const colors = useColors();
  const [handlePress, isPending] = useRequestAction(onPress);
  return (
    <Row
      {...rowProps}
      onPress={handlePress}
      accessory={isPending ? <ActivityIndicator color={colors.muted} /> : null}
    />
  );
}
