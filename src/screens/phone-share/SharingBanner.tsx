import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../components';
import { endShare } from '../../phone-share/share-actions';
import { useAppDispatch } from '../../store/hooks';
import { useSharingLabel } from './useSharingLabel';

export function SharingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const label = useSharingLabel();
  if (label === undefined) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-4 mb-3 flex-row items-center gap-2.5 rounded-card bg-destructive pl-3.5"
    >
      <Icon icon={CircleDot} color="white" size={18} />
      <Text color="white" className="flex-1 py-2 font-semibold">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={t('share.stopSharing')}
        onPress={() => dispatch(endShare('stopped'))}
        className="min-h-11 justify-center self-stretch pl-1.5 pr-3.5 active:opacity-60"
      >
        <Text color="white" className="font-bold">
          {t('share.stop')}
        </Text>
      </Pressable>
    </View>
  );
}
