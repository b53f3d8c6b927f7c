import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CodeInput,
  ErrorText,
  Text,
  TextField,
} from '../../../components';
import type { IdentityProofInput } from '../hooks/useIdentityProof';

const REQUEST_LABEL_KEYS = {
  password: 'settings.proof.useCode',
  request: 'auth.requestCode',
  code: 'auth.code.resend',
} as const;

interface IdentityProofFieldsProps {
  input: IdentityProofInput;
  /** Why the hub refused the proof. */
  error: string | undefined;
  /** Called when the user edits the proof or asks for a new code. */
  onClearError: () => void;
}

export function IdentityProofFields({
  input,
  error,
  onClearError,
}: IdentityProofFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { email, step, text, codeRequest } = input;

  function handleChangeText(newText: string): void {
    input.setText(newText);
    onClearError();
  }

  function handleRequestCode(): void {
    codeRequest.submit();
    onClearError();
  }

  return (
    <View className="gap-1.5">
      {step === 'password' && (
        <TextField
          showLabel
          label={t('settings.proof.password')}
          value={text}
          onChangeText={handleChangeText}
          error={error}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
        />
      )}
      {step === 'code' && (
        <>
          <Text className="px-1 pb-1">
            {t('settings.proof.codeSent', { email })}
          </Text>
          <CodeInput
            value={text}
            onChangeText={handleChangeText}
            error={error}
          />
        </>
      )}
      <Button
        label={t(REQUEST_LABEL_KEYS[step])}
        variant={step === 'request' ? 'primary' : 'plain'}
        busy={codeRequest.isSubmitting}
        onPress={handleRequestCode}
        className={step === 'request' ? 'self-stretch' : '-ml-1 self-start'}
      />
      <ErrorText
        message={codeRequest.error}
        variant="detail"
        className="px-1"
      />
    </View>
  );
}
