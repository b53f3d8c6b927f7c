import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatUrl } from '../browser/address';
import { Banner } from '../components';
import { useDevice } from '../devices/useDevice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOfferedHandoff } from './handoff-selectors';
import { handoffDismissed, type Handoff } from './handoff-slice';
import { useResumeHandoff } from './useResumeHandoff';

interface HandoffBannerProps {
  handoff: Handoff;
}

function HandoffBanner({ handoff }: HandoffBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice(handoff.fromDeviceId);
  const resumeHandoff = useResumeHandoff(handoff);
  const titles = {
    url: formatUrl(handoff.ref),
    file: handoff.title || handoff.ref,
    terminal: handoff.title
      ? t('handoff.namedTerminal', { title: handoff.title })
      : t('handoff.terminal'),
    job: handoff.title,
  };
  return (
    <View className="mx-4 mb-3">
      <Banner
        icon={ArrowRightLeft}
        overline={t('handoff.continueFrom', { device: device?.name ?? '' })}
        title={titles[handoff.kind]}
        onPress={resumeHandoff}
        onDismiss={() => dispatch(handoffDismissed(handoff))}
      />
    </View>
  );
}

export function ContinueBanner(): ReactElement | null {
  const handoff = useAppSelector(selectOfferedHandoff);
  return handoff === undefined ? null : <HandoffBanner handoff={handoff} />;
}
