import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Sheet,
  Text,
  useSubmission,
  useToast,
} from '../../../components';
import { confirmEmail } from '../../../settings/account-actions';
import { useAppDispatch } from '../../../store/hooks';
import { useIdentityProof } from '../hooks/useIdentityProof';
import type { AccountSheetProps } from './account-sheet-props';
import { IdentityProofFields } from './IdentityProofFields';

export function ConfirmEmailSheet({
  account,
  onClose,
}: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const input = useIdentityProof(account.email, false);
  const { submit, isSubmitting, error, clearError } = useSubmission(
    async () => {
      await dispatch(confirmEmail(input.text));
      onClose();
      showToast(t('settings.email.confirmed'), 'success');
    },
  );
  return (
    <Sheet visible title={t('settings.email.title')} onClose={onClose}>
      {input.step === 'request' && (
        <Text color="muted" className="px-1">
          {t('settings.email.explanation', { email: account.email })}
        </Text>
      )}
      <IdentityProofFields
        input={input}
        error={error}
        onClearError={clearError}
      />
      {input.step === 'code' && (
        <Button
          label={t('settings.email.confirm')}
          disabled={input.proof === null}
          busy={isSubmitting}
          onPress={submit}
        />
      )}
    </Sheet>
  );
}
