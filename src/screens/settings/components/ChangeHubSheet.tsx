import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkHub, type HubCheckResult } from '../../../auth/hub-check';
import { formatHubUrl, parseHubUrl } from '../../../auth/hub-url';
import { changeHub } from '../../../auth/session-actions';
import {
  Button,
  ConfirmDialog,
  Sheet,
  Text,
  useAnnouncement,
  useSubmission,
} from '../../../components';
import { useServices } from '../../../services';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { describeHubCheck } from '../../sign-in/hub-status';
import { HubUrlField } from '../../sign-in/HubUrlField';

interface ChangeHubSheetProps {
  onClose: () => void;
}

/** Offers the switch only for another hub that passed the test, so a typo never signs out. */
export function ChangeHubSheet({ onClose }: ChangeHubSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { network, defaultHubUrl } = useServices();
  const hubUrl = useAppSelector(state => state.hub.url);
  const [text, setText] = useState(hubUrl);
  const [lastTest, setLastTest] = useState<{
    text: string;
    result?: HubCheckResult;
  }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const parsed = parseHubUrl(text);
  const url = 'url' in parsed ? parsed.url : hubUrl;
  const isTested = lastTest?.text === text;
  const result = isTested ? lastTest.result : undefined;
  const isHealthy = result !== undefined && 'health' in result;
  useAnnouncement(result && describeHubCheck(result).title);

  const test = useSubmission(async () =>
    setLastTest({
      text,
      result: 'url' in parsed ? await checkHub(network, url) : undefined,
    }),
  );
  const change = useSubmission(() => dispatch(changeHub(url)));

  return (
    <>
      <Sheet
        visible={!isConfirming}
        title={t('settings.hub')}
        onClose={onClose}
      >
        <Text color="muted" className="px-1">
          {t('settings.hub.explanation')}
        </Text>
        <HubUrlField
          value={text}
          onChangeText={setText}
          onSubmit={test.submit}
          error={
            isTested && 'problem' in parsed
              ? t(`auth.hub.${parsed.problem}`)
              : undefined
          }
          result={result}
        />
        {isHealthy && url !== hubUrl ? (
          <Button
            label={t('settings.hub.switch')}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <Button
            label={t('auth.hub.test')}
            busy={test.isSubmitting}
            onPress={test.submit}
          />
        )}
        {text !== defaultHubUrl && (
          <Button
            label={t('auth.hub.useDefault')}
            variant="plain"
            onPress={() => setText(defaultHubUrl)}
          />
        )}
      </Sheet>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('settings.hub.confirmTitle', { hub: formatHubUrl(url) })}
        message={t('settings.hub.confirmMessage', {
          hub: formatHubUrl(hubUrl),
        })}
        confirmLabel={t('settings.hub.confirm')}
        error={change.error}
        onConfirm={change.submit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
