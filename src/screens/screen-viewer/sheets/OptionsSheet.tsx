import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Row,
  Section,
  SectionLabel,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from '../../../components';
import { ActionRow } from '../components/ActionRow';
import { useScreenPreferences } from '../hooks/useScreenPreferences';

const QUALITIES = ['auto', 'sharp', 'dataSaver'] as const;

interface OptionsSheetProps {
  isLive: boolean;
  /** Why the computer cannot be controlled, if it cannot. */
  controlUnavailableReason?: string;
  isViewOnly: boolean;
  onChangeViewOnly: (isViewOnly: boolean) => void;
  onShareScreenshot: () => Promise<void>;
  onShowGestures: () => void;
  onClose: () => void;
}

export function OptionsSheet({
  isLive,
  controlUnavailableReason,
  isViewOnly,
  onChangeViewOnly,
  onShareScreenshot,
  onShowGestures,
  onClose,
}: OptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [{ quality, hasAutocorrect }, changePreferences] =
    useScreenPreferences();
  const canControl = controlUnavailableReason === undefined;
  return (
    <Sheet visible title={t('screen.options')} onClose={onClose}>
      <View className="pb-1">
        <SectionLabel title={t('screen.options.quality')} />
        <SegmentedControl
          values={QUALITIES}
          value={quality}
          getLabel={option => t(`screen.quality.${option}`)}
          onChange={option => changePreferences({ quality: option })}
        />
        <Text variant="detail" className="px-1 pt-2">
          {t(`screen.quality.${quality}.detail`)}
        </Text>
      </View>
      <Section>
        <SwitchRow
          icon={Eye}
          title={t('screen.options.viewOnly')}
          detail={
            controlUnavailableReason ?? t('screen.options.viewOnly.detail')
          }
          value={isViewOnly}
          disabled={!canControl}
          onValueChange={onChangeViewOnly}
        />
        {canControl && (
          <SwitchRow
            icon={SpellCheck}
            tone="success"
            title={t('screen.options.autocorrect')}
            detail={t('screen.options.autocorrect.detail')}
            value={hasAutocorrect}
            onValueChange={value =>
              changePreferences({ hasAutocorrect: value })
            }
          />
        )}
      </Section>
      <Section>
        <ActionRow
          icon={Camera}
          tone="warning"
          title={t('screen.options.screenshot')}
          disabled={!isLive}
          onPress={onShareScreenshot}
        />
        {canControl && (
          <Row
            icon={Hand}
            tone="agent"
            title={t('screen.options.gestures')}
            onPress={onShowGestures}
          />
        )}
      </Section>
    </Sheet>
  );
}
