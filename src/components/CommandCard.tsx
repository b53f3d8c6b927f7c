import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useToast } from './Toast';

interface CommandCardProps {
  command: string;
  /** The accessibility label of the copy button. */
  copyLabel: string;
}

/** A command to run on a computer, with a button that copies it. */
export function CommandCard({
  command,
  copyLabel,
}: CommandCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  function handleCopy(): void {
    clipboard.setText(command);
    showToast(t('common.copied'), 'success');
  }

  return (
    <Card className="flex-row items-center pl-4 pr-1">
      <Text variant="code" selectable className="min-w-0 flex-1 py-3.5">
        {command}
      </Text>
      <IconButton
        icon={Copy}
        size={18}
        label={copyLabel}
        onPress={handleCopy}
      />
    </Card>
  );
}
