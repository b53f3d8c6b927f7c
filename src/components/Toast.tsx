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
import { ThemeScope, useScheme } from '../theme';
import type { ColorScheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;
/** The height of the tallest header, and a gap. */
const HEADER_CLEARANCE = 72;
const ICONS = { success: CircleCheck, danger: CircleAlert, link: Info };

interface Toast {
  message: string;
  tone: keyof typeof ICONS;
  scheme: ColorScheme;
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast must be called inside ToastHost');
});

/** Returns a function that shows a message in the inverse of the caller's theme and announces it. */
export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const setToast = useContext(ToastContext);
  const scheme = useScheme() === 'dark' ? 'light' : 'dark';
  return useCallback(
    (message, tone = 'link') => {
      setToast({ message, tone, scheme });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [scheme, setToast],
  );
}

interface ToastHostProps {
  children: ReactNode;
}

/** Draws the current toast below the header, where no keyboard or sheet covers it. */
export function ToastHost({ children }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(undefined), VISIBLE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          pointerEvents="none"
          className="absolute inset-0 px-4"
          style={{ paddingTop: insets.top + HEADER_CLEARANCE }}
        >
          <ThemeScope scheme={toast.scheme}>
            <View
              role="alert"
              className="max-w-full flex-row items-center gap-2.5 self-center rounded-[22px] border border-muted/40 bg-card px-4 py-3"
            >
              <Icon icon={ICONS[toast.tone]} color={toast.tone} size={18} />
              <Text className="shrink font-medium">{toast.message}</Text>
            </View>
          </ThemeScope>
        </View>
      )}
    </ToastContext>
  );
}
