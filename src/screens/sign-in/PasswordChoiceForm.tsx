import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithCode } from '../../auth/session-actions';
import { Button, Text, TextField, useSubmission } from '../../components';
import { useAppDispatch } from '../../store/hooks';

interface PasswordChoiceFormProps {
  email: string;
  code: string;
}

/** The first code sign-in to an unconfirmed account either proves or revokes its password. */
export function PasswordChoiceForm({
  email,
  code,
}: PasswordChoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [password, setPassword] = useState('');
  const keep = useSubmission(() =>
    dispatch(signInWithCode({ email, code, password })),
  );
  const discard = useSubmission(() =>
    dispatch(signInWithCode({ email, code, discardPassword: true })),
  );
  return (
    <>
      <Text color="muted" className="px-1">
        {t('auth.choice.message')}
      </Text>
      <TextField
        label={t('auth.password')}
        icon={Lock}
        value={password}
        onChangeText={setPassword}
        error={keep.error ?? discard.error}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('auth.choice.keep')}
        disabled={password === '' || discard.isSubmitting}
        busy={keep.isSubmitting}
        onPress={keep.submit}
      />
      <Button
        label={t('auth.choice.discard')}
        variant="secondary"
        disabled={keep.isSubmitting}
        busy={discard.isSubmitting}
        onPress={discard.submit}
      />
      <Text variant="detail" className="px-1 text-center">
        {t('auth.choice.discardDetail')}
      </Text>
    </>
  );
}
