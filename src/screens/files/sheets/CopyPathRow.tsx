import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useToast } from '../../../components';
import { useServices } from '../../../services';

interface CopyPathRowProps {
  path: string;
  onCopy: () => void;
}

export function CopyPathRow({ path, onCopy }: CopyPathRowProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  function handlePress(): void {
    clipboard.setText(path);
    showToast(t('common.copied'), 'success');
    onCopy();
  }
  return (
    <Row
      icon={Copy}
      tone="muted"
      title={t('files.action.copyPath')}
      accessory={null}
      onPress={handlePress}
    />
  );
}
