import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CODE_LENGTH } from '../../auth/credentials';
import { requestCode, signInWithCode } from '../../auth/session-actions';
import {
  BackHeader,
  Button,
  CodeInput,
  IconTile,
  Screen,
  Sheet,
  Text,
  useSubmission,
  useToast,
} from '../../components';
import { getErrorCode } from '../../i18n/error-message';
import type { AuthParams } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { PasswordChoiceForm } from './PasswordChoiceForm';

export function EmailCodeScreen({
  route,
}: NativeStackScreenProps<AuthParams, 'EmailCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [isChoiceRequired, setIsChoiceRequired] = useState(false);

  const verification = useSubmission(async () => {
    try {
      await dispatch(signInWithCode({ email, code }));
    } catch (error) {
      if (getErrorCode(error) !== 'password_choice_required') {
        throw error;
      }
      setIsChoiceRequired(true);
    }
  });
  const resend = useSubmission(async () => {
    await dispatch(requestCode(email));
    handleChangeCode('');
    showToast(t('auth.code.resent'), 'success');
  });

  function handleChangeCode(newCode: string): void {
    setCode(newCode);
    verification.clearError();
    resend.clearError();
  }

  const isComplete = code.length === CODE_LENGTH;
  const submitCode = useEffectEvent(verification.submit);
  useEffect(() => {
    if (isComplete) {
      submitCode();
    }
  }, [isComplete]);

  return (
    <Screen header={<BackHeader title={t('auth.code.header')} />}>
      <View className="w-full max-w-[440px] gap-3 self-center px-2 pt-2">
        <IconTile icon={Mail} />
        <Text variant="heading" role="heading">
          {t('auth.code.title')}
        </Text>
        <Text color="muted" className="mb-2">
          {t('auth.code.message', { email })}
        </Text>
        <CodeInput
          value={code}
          onChangeText={handleChangeCode}
          error={verification.error ?? resend.error}
        />
        <Button
          label={t('auth.signIn')}
          className="mt-2"
          disabled={!isComplete}
          busy={verification.isSubmitting}
          onPress={verification.submit}
        />
        <Button
          label={t('auth.code.resend')}
          variant="plain"
          busy={resend.isSubmitting}
          onPress={resend.submit}
        />
      </View>
      <Sheet
        visible={isChoiceRequired}
        title={t('auth.choice.title')}
        onClose={() => setIsChoiceRequired(false)}
      >
        <PasswordChoiceForm email={email} code={code} />
      </Sheet>
    </Screen>
  );
}
