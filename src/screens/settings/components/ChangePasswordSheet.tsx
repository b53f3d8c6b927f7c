import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_MIN_LENGTH,
  validateNewPassword,
} from '../../../auth/credentials';
import {
  Button,
  Sheet,
  Text,
  TextField,
  useSubmission,
  useToast,
} from '../../../components';
import { changePassword } from '../../../settings/account-actions';
import { useAppDispatch } from '../../../store/hooks';
import { useIdentityProof } from '../hooks/useIdentityProof';
import type { AccountSheetProps } from './account-sheet-props';
import { IdentityProofFields } from './IdentityProofFields';

export function ChangePasswordSheet({
  account,
  onClose,
}: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const input = useIdentityProof(account.email, account.hasPassword);
  const [newPassword, setNewPassword] = useState('');
  const [newPasswordError, setNewPasswordError] = useState<string>();
  const { submit, isSubmitting, error, clearError } = useSubmission(
    async () => {
      const validationError = validateNewPassword(newPassword);
      setNewPasswordError(validationError);
      if (validationError === undefined && input.proof !== null) {
        await dispatch(changePassword({ ...input.proof, newPassword }));
        onClose();
        showToast(t('settings.password.saved'), 'success');
      }
    },
  );
  return (
    <Sheet
      visible
      title={t(
        account.hasPassword
          ? 'settings.password.change'
          : 'settings.password.set',
      )}
      onClose={onClose}
    >
      <Text color="muted" className="px-1">
        {t('settings.password.explanation')}
      </Text>
      <IdentityProofFields
        input={input}
        error={error}
        onClearError={clearError}
      />
      {input.step !== 'request' && (
        <>
          <TextField
            showLabel
            label={t('settings.password.new')}
            value={newPassword}
            onChangeText={text => {
              setNewPassword(text);
              setNewPasswordError(undefined);
            }}
            error={newPasswordError}
            hint={t('auth.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Button
            label={t('settings.password.save')}
            disabled={input.proof === null}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  );
}
