import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Sheet } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appearanceChanged } from '../../../theme/appearance-slice';

const CHOICES = [
  { appearance: 'system', icon: SunMoon, tone: 'link' },
  { appearance: 'light', icon: Sun, tone: 'warning' },
  { appearance: 'dark', icon: Moon, tone: 'agent' },
] as const;

interface AppearanceSheetProps {
  onClose: () => void;
}

export function AppearanceSheet({
  onClose,
}: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentAppearance = useAppSelector(state => state.appearance);
  return (
    <Sheet visible title={t('settings.appearance')} onClose={onClose}>
      <Card dividers="tile">
        {CHOICES.map(({ appearance, icon, tone }) => (
          <ChoiceRow
            key={appearance}
            icon={icon}
            tone={tone}
            title={t(`settings.appearance.${appearance}`)}
            checked={appearance === currentAppearance}
            onPress={() => {
              dispatch(appearanceChanged(appearance));
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
