import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, SwitchRow } from '../../components';
import { reachabilityChanged } from '../../devices/this-phone-slice';
import { FEATURE_UIS } from '../../navigation/features';
import {
  useAppDispatch,
  useAppSelector,
  useConnectionStatus,
} from '../../store/hooks';

export function ThisPhoneSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(state => state.thisPhone.isReachable);
  const connectionStatus = useConnectionStatus();
  const status = isReachable ? connectionStatus : 'off';
  const tone = status === 'online' ? 'success' : 'muted';
  return (
    <Section title={t('devices.thisPhone')}>
      <SwitchRow
        icon={Smartphone}
        tone={tone}
        title={t('devices.reachable')}
        status={tone}
        detail={t(`devices.reachable.${status}`)}
        value={isReachable}
        onValueChange={value => dispatch(reachabilityChanged(value))}
      />
      {FEATURE_UIS.flatMap(ui => ui.thisPhoneRows ?? []).map(
        (FeatureRow, index) => (
          <FeatureRow key={index} />
        ),
      )}
    </Section>
  );
}
