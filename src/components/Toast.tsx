import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;
const ICONS = { success: CircleCheck, danger: CircleAlert, link: Info };

type ToastTone = keyof typeof ICONS;
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast must be called inside ToastHost');
});

/** Returns a stable function that shows a message and announces it. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

interface ToastHostProps {
  children: ReactNode;
}

/** Draws the current toast at the top, where no keyboard or sheet covers it. */
export function ToastHost({ children }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone }>();
  const showToast = useCallback<ShowToast>((message, tone = 'link') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(undefined), VISIBLE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          pointerEvents="none"
          className="absolute inset-x-4 items-center"
          style={{ top: insets.top + 8 }}
        >
          <View
            role="alert"
            className="max-w-full flex-row items-center gap-2.5 rounded-[22px] border border-muted/30 bg-card px-4 py-3"
          >
            <Icon icon={ICONS[toast.tone]} color={toast.tone} size={18} />
            <Text className="shrink font-medium">{toast.message}</Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
