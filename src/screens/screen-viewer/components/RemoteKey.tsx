import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { KeyCap } from '../../../components';
import { describeKey } from '../../../screen-viewer/key-names';
import type { RemoteInput } from '../../../screen-viewer/remote-input';
import type { DevicePlatform } from '../../../screen-viewer/screen-types';

const ICONS: Record<string, LucideIcon | undefined> = {
  ArrowLeft,
  ArrowRight,
  ArrowUp,
  ArrowDown,
  Backspace: Delete,
  Enter: CornerDownLeft,
};
const REPEATING_KEY = /^(Arrow|Page|Backspace|Delete)/;

export interface KeyboardProps {
  input: RemoteInput;
  platform: DevicePlatform;
  disabled: boolean;
}

interface RemoteKeyProps extends KeyboardProps {
  name: string;
  className?: string;
}

/** A key that presses the computer's key of the same `name`. */
export function RemoteKey({
  name,
  input,
  platform,
  disabled,
  className,
}: RemoteKeyProps): ReactElement {
  const { label, legend } = describeKey(name, platform);
  return (
    <KeyCap
      label={label}
      text={legend}
      icon={ICONS[name]}
      repeat={REPEATING_KEY.test(name)}
      disabled={disabled}
      className={className}
      onPress={() => input.pressKey(name)}
    />
  );
}
