import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeHeader, Screen } from '../../components';
import { AccountSection } from './sections/AccountSection';
import { AppSection } from './sections/AppSection';
import { LeaveSection } from './sections/LeaveSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<LargeHeader title={t('settings.title')} />}>
      <AccountSection />
      <AppSection />
      <LeaveSection />
    </Screen>
  );
}
