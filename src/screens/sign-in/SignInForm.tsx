import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { TextInput } from 'react-native';
import {
  normalizeEmail,
  PASSWORD_MIN_LENGTH,
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../../auth/credentials';
import type { HubCheckResult } from '../../auth/hub-check';
import {
  requestCode,
  signInWithPassword,
  signUp,
} from '../../auth/session-actions';
import {
  Button,
  ErrorText,
  Text,
  TextField,
  useSubmission,
} from '../../components';
import { useAppDispatch } from '../../store/hooks';

interface SignInFormProps {
  hubResult: HubCheckResult | undefined;
  onCodeSent: (email: string) => void;
}

export function SignInForm({
  hubResult,
  onCodeSent,
}: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const passwordInput = useRef<TextInput>(null);
  const [isSignUp, setIsSignUp] = useState(false);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [fieldErrors, setFieldErrors] = useState<{
    email?: string;
    password?: string;
  }>({});
  const health =
    hubResult && 'health' in hubResult ? hubResult.health : undefined;
  const hasHubProblem = hubResult !== undefined && 'problem' in hubResult;

  const passwordSubmission = useSubmission(async () => {
    const errors = {
      email: validateEmail(email),
      password: isSignUp
        ? validateNewPassword(password)
        : validatePassword(password),
    };
    showFieldErrors(errors);
    if (!errors.email && !errors.password && !hasHubProblem) {
      const credentials = { email: normalizeEmail(email), password };
      await dispatch(
        isSignUp ? signUp(credentials) : signInWithPassword(credentials),
      );
    }
  });
  const codeSubmission = useSubmission(async () => {
    const errors = { email: validateEmail(email) };
    showFieldErrors(errors);
    if (!errors.email) {
      await dispatch(requestCode(normalizeEmail(email)));
      onCodeSent(normalizeEmail(email));
    }
  });

  function showFieldErrors(errors: typeof fieldErrors): void {
    setFieldErrors(errors);
    passwordSubmission.clearError();
    codeSubmission.clearError();
  }

  function getDisabledReason(): string | undefined {
    if (hasHubProblem) {
      return t('auth.hub.required');
    }
    return isSignUp && health?.signupEnabled === false
      ? t('error.signup_closed')
      : undefined;
  }

  const formError = passwordSubmission.error ?? codeSubmission.error;
  const modeLink = t(isSignUp ? 'auth.signInLink' : 'auth.signUpLink');
  return (
    <View className="gap-3">
      <TextField
        label={t('auth.email')}
        icon={Mail}
        value={email}
        onChangeText={text => {
          setEmail(text);
          showFieldErrors({ password: fieldErrors.password });
        }}
        error={fieldErrors.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('auth.password')}
        icon={Lock}
        value={password}
        onChangeText={text => {
          setPassword(text);
          showFieldErrors({ email: fieldErrors.email });
        }}
        error={fieldErrors.password}
        hint={
          isSignUp
            ? t('auth.passwordHint', { minLength: PASSWORD_MIN_LENGTH })
            : undefined
        }
        secureTextEntry
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={passwordSubmission.submit}
      />
      <ErrorText message={formError} className="px-1" />
      <Button
        label={t(isSignUp ? 'auth.signUp' : 'auth.signIn')}
        className="mt-1"
        onPress={passwordSubmission.submit}
        busy={passwordSubmission.isSubmitting}
        disabledReason={getDisabledReason()}
      />
      {!isSignUp && (
        <Button
          label={t('auth.requestCode')}
          variant="secondary"
          onPress={codeSubmission.submit}
          busy={codeSubmission.isSubmitting}
          disabled={hasHubProblem}
          disabledReason={
            health?.codesEnabled === false
              ? t('error.codes_unavailable')
              : undefined
          }
        />
      )}
      <Pressable
        role="button"
        aria-label={modeLink}
        onPress={() => {
          setIsSignUp(!isSignUp);
          showFieldErrors({});
        }}
        className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1 active:opacity-60"
      >
        <Text color="muted">
          {t(isSignUp ? 'auth.signInPrompt' : 'auth.signUpPrompt')}
        </Text>
        <Text color="link" className="font-semibold">
          {modeLink}
        </Text>
      </Pressable>
    </View>
  );
}
