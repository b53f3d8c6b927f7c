import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseHubUrl } from '../../auth/hub-url';
import { changeHub } from '../../auth/session-actions';
import type { HubCheck } from '../../auth/useHubCheck';
import { Button, Text, useSubmission } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { HubUrlField } from './HubUrlField';

interface HubFormProps extends HubCheck {
  onDone: () => void;
}

/** Test switches to the typed hub and checks it. Nobody is signed in here. */
export function HubForm({
  result,
  repeatCheck,
  onDone,
}: HubFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultHubUrl } = useServices();
  const hubUrl = useAppSelector(state => state.hub.url);
  const [text, setText] = useState(hubUrl);
  const [urlError, setUrlError] = useState<string>();

  const submission = useSubmission(async () => {
    const parsed = parseHubUrl(text);
    if ('problem' in parsed) {
      setUrlError(t(`auth.hub.${parsed.problem}`));
      return;
    }
    setText(parsed.url);
    await dispatch(changeHub(parsed.url));
    repeatCheck();
  });

  function handleChangeText(newText: string): void {
    setText(newText);
    setUrlError(undefined);
  }

  const isTested = text === hubUrl && result !== undefined;
  const isConnected = isTested && 'health' in result;
  return (
    <>
      <Text color="muted" className="px-1">
        {t('auth.hub.explanation')}
      </Text>
      <HubUrlField
        value={text}
        onChangeText={handleChangeText}
        onSubmit={submission.submit}
        error={urlError ?? submission.error}
        result={isTested ? result : undefined}
      />
      <Button
        label={t('auth.hub.test')}
        variant={isConnected ? 'secondary' : 'primary'}
        busy={text === hubUrl && result === undefined}
        onPress={submission.submit}
      />
      {isConnected && <Button label={t('common.done')} onPress={onDone} />}
      {text !== defaultHubUrl && (
        <Button
          label={t('auth.hub.useDefault')}
          variant="plain"
          onPress={() => handleChangeText(defaultHubUrl)}
        />
      )}
    </>
  );
}
