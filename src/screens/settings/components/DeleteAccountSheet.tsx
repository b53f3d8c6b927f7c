import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, useSubmission } from '../../../components';
import { deleteAccount } from '../../../settings/account-actions';
import { useAppDispatch } from '../../../store/hooks';
import { useIdentityProof } from '../hooks/useIdentityProof';
import type { AccountSheetProps } from './account-sheet-props';
import { IdentityProofFields } from './IdentityProofFields';

export function DeleteAccountSheet({
  account,
  onClose,
}: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const input = useIdentityProof(account.email, account.hasPassword);
  const { submit, isSubmitting, error, clearError } = useSubmission(
    async () => input.proof && dispatch(deleteAccount(input.proof)),
  );
  return (
    <Sheet visible title={t('settings.deleteAccount')} onClose={onClose}>
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title={t('settings.deleteAccount.warning')}
        detail={t('settings.deleteAccount.message', { email: account.email })}
      />
      <IdentityProofFields
        input={input}
        error={error}
        onClearError={clearError}
      />
      {input.step !== 'request' && (
        <Button
          label={t('settings.deleteAccount.confirm')}
          variant="destructive"
          disabled={input.proof === null}
          busy={isSubmitting}
          onPress={submit}
        />
      )}
    </Sheet>
  );
}
