import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Laptop from 'lucide-react-native/icons/laptop';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateJobMutation } from '../../api/generated/endpoints';
import {
  BackHeader,
  Button,
  EmptyState,
  ErrorText,
  Row,
  Screen,
  Section,
} from '../../components';
import { selectComputers } from '../../devices/device-selectors';
import { useUnavailableReason } from '../../devices/useDevice';
import { getErrorMessage } from '../../i18n/error-message';
import {
  isValidInstruction,
  prependQuote,
  quoteText,
} from '../../jobs/instruction';
import { useOpenTab } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { ComputerChoice } from './components/ComputerChoice';
import { DiscardGuard } from './components/DiscardGuard';
import { InstructionField } from './components/InstructionField';
import { WorkDirSection } from './components/WorkDirSection';
import { useRetryId } from './hooks/useRetryId';

export function NewJobScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'NewJob'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const computers = useAppSelector(selectComputers);
  const [createJob, { data: createdJob, error }] = useCreateJobMutation();
  const { getId } = useRetryId();

  const { earlierJob } = params;
  const initialInstruction = params.quotedText
    ? `${t('jobs.form.explainQuote')}\n${quoteText(params.quotedText)}`
    : (params.instruction ?? '');
  const [instruction, setInstruction] = useState(initialInstruction);
  // Chosen once, so that a computer going offline never moves the job to another.
  const [target, setTarget] = useState({
    deviceId:
      params.deviceId ??
      computers.find(item => item.online && item.capabilities.includes('agent'))
        ?.id ??
      '',
    workDir: params.workDir,
  });
  const isTargetReady = !useUnavailableReason(target.deviceId, 'agent');

  useEffect(() => {
    if (createdJob) {
      navigation.replace('JobDetail', { jobId: createdJob.id });
    }
  }, [createdJob, navigation]);

  async function handleStart(): Promise<void> {
    const text = instruction.trim();
    const job = {
      ...target,
      instruction: earlierJob ? prependQuote(text, earlierJob.summary) : text,
    };
    await createJob({ jobCreation: { ...job, requestId: getId(job) } });
  }

  function selectComputer(deviceId: string): void {
    if (deviceId !== target.deviceId) {
      setTarget({ deviceId, workDir: undefined });
    }
  }

  const header = <BackHeader title={t('jobs.new')} />;
  if (computers.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Laptop}
          title={t('jobs.form.noComputersTitle')}
          message={t('jobs.form.noComputersMessage')}
          action={{
            label: t('jobs.form.showDevices'),
            onPress: () => openTab('Devices'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorText
            message={error && getErrorMessage(error)}
            className="text-center"
          />
          <Button
            label={t('jobs.form.start')}
            icon={Sparkles}
            disabled={!isValidInstruction(instruction)}
            disabledReason={
              isTargetReady ? undefined : t('jobs.form.chooseComputer')
            }
            onPress={handleStart}
          />
        </>
      }
    >
      <InstructionField value={instruction} onChangeText={setInstruction} />
      {earlierJob && (
        <Section
          title={t('jobs.form.earlierJob')}
          footer={t('jobs.form.earlierJobNote')}
        >
          <Row icon={CornerDownRight} tone="agent" title={earlierJob.title} />
        </Section>
      )}
      <Section title={t('jobs.form.computer')}>
        {computers.map(device => (
          <ComputerChoice
            key={device.id}
            device={device}
            isSelected={device.id === target.deviceId}
            onSelect={() => selectComputer(device.id)}
          />
        ))}
      </Section>
      <WorkDirSection
        {...target}
        onChange={workDir => setTarget({ ...target, workDir })}
      />
      <DiscardGuard
        title={t('jobs.form.discardTitle')}
        hasUnsentText={
          !createdJob &&
          ![initialInstruction.trim(), ''].includes(instruction.trim())
        }
      />
    </Screen>
  );
}
