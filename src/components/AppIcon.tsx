import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

export function AppIcon(): ReactElement {
  return (
    <View className="h-16 w-16 items-center justify-center rounded-[18px] bg-primary">
      <Icon icon={MonitorSmartphone} color="white" size={36} />
    </View>
  );
}
