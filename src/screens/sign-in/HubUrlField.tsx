import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HubCheckResult } from '../../auth/hub-check';
import { Banner, TextField } from '../../components';
import { describeHubCheck } from './hub-status';

interface HubUrlFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  error: string | undefined;
  /** Undefined until `value` has been tested. */
  result: HubCheckResult | undefined;
}

/** The field for a hub's address, followed by the result of its test. */
export function HubUrlField({
  onSubmit,
  result,
  ...fieldProps
}: HubUrlFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...fieldProps}
        label={t('auth.hub.field')}
        placeholder={t('auth.hub.placeholder')}
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      {result && (
        <Banner
          icon={'health' in result ? CircleCheck : CircleAlert}
          {...describeHubCheck(result)}
        />
      )}
    </>
  );
}
