import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Section } from '../../../components';
import { useUnavailableReason } from '../../../devices/useDevice';
import { DirectoryPicker } from '../../files/DirectoryPicker';

interface WorkDirSectionProps {
  deviceId: string;
  workDir: string | undefined;
  onChange: (workDir: string | undefined) => void;
}

export function WorkDirSection({
  deviceId,
  workDir,
  onChange,
}: WorkDirSectionProps): ReactElement {
  const { t } = useTranslation();
  const canBrowse = useUnavailableReason(deviceId, 'files') === undefined;
  const [isPicking, setIsPicking] = useState(false);
  const title = workDir ?? t('jobs.form.home');
  return (
    <>
      <Section
        title={t('jobs.form.workDir')}
        footer={t('jobs.form.approvalNote')}
      >
        <Row
          icon={workDir ? Folder : House}
          title={title}
          accessibilityLabel={`${t('jobs.form.workDir')}, ${title}`}
          disabled={!canBrowse}
          onPress={() => setIsPicking(true)}
          action={
            workDir && (
              <IconButton
                icon={X}
                color="muted"
                size={18}
                label={t('jobs.form.clearWorkDir')}
                onPress={() => onChange(undefined)}
              />
            )
          }
        />
      </Section>
      <DirectoryPicker
        visible={isPicking}
        deviceId={deviceId}
        initialPath={workDir}
        onSelect={path => {
          onChange(path);
          setIsPicking(false);
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
