import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { formatHost, isSecureUrl } from '../../../browser/address';
import { Icon, IconButton, ProgressBar, Text } from '../../../components';
import type { WebPageHandle } from '../../../services/browser';
import type { PageState } from './BrowserPage';

/** Below this width, a disabled forward button is hidden to widen the address. */
const NARROW_WIDTH = 360;

const SECURITY_INDICATORS = {
  secure: { icon: Lock, color: 'muted', labelKey: 'browser.secure' },
  insecure: { icon: LockOpen, color: 'warning', labelKey: 'browser.notSecure' },
} as const;

/** A lock is shown only for a page that has loaded, since a pending URL proves nothing. */
function getSecurityIndicator(url: string | null, page: PageState) {
  if (url === null || page.errorDescription !== null) {
    return undefined;
  }
  if (!isSecureUrl(url)) {
    return SECURITY_INDICATORS.insecure;
  }
  return page.progress === 1 ? SECURITY_INDICATORS.secure : undefined;
}

interface ToolbarProps {
  /** Null on the start page. */
  url: string | null;
  page: PageState;
  pageRef: RefObject<WebPageHandle | null>;
  onEditAddress: () => void;
  onOpenMenu: () => void;
}

export function Toolbar({
  url,
  page,
  pageRef,
  onEditAddress,
  onOpenMenu,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isLoading = url !== null && page.progress < 1;
  const indicator = getSecurityIndicator(url, page);
  const addressText =
    url === null ? t('browser.addressPlaceholder') : formatHost(url);

  return (
    <View>
      <View className="flex-row items-center px-1 pb-2 pt-1.5">
        <IconButton
          icon={ChevronLeft}
          label={t('browser.back')}
          size={26}
          disabled={!page.canGoBack}
          onPress={() => pageRef.current?.goBack()}
        />
        {(page.canGoForward || width >= NARROW_WIDTH) && (
          <IconButton
            icon={ChevronRight}
            label={t('browser.forward')}
            size={26}
            disabled={!page.canGoForward}
            onPress={() => pageRef.current?.goForward()}
          />
        )}
        <View className="flex-1 flex-row items-center rounded-control bg-input">
          <Pressable
            role="button"
            aria-label={[
              t('browser.address'),
              addressText,
              indicator && t(indicator.labelKey),
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={onEditAddress}
            className="h-11 flex-1 flex-row items-center gap-2 pl-3 active:opacity-60"
          >
            {url === null && <Icon icon={Search} color="muted" size={16} />}
            {indicator && (
              <Icon icon={indicator.icon} color={indicator.color} size={14} />
            )}
            <Text
              color={url === null ? 'muted' : 'foreground'}
              numberOfLines={1}
              // The end of a host names its owner.
              ellipsizeMode={url === null ? 'tail' : 'head'}
              maxFontSizeMultiplier={1.4}
              className="flex-1"
            >
              {addressText}
            </Text>
          </Pressable>
          {url !== null && (
            <IconButton
              icon={isLoading ? X : RotateCw}
              label={t(isLoading ? 'browser.stop' : 'browser.reload')}
              color="muted"
              size={17}
              onPress={() =>
                isLoading
                  ? pageRef.current?.stopLoading()
                  : pageRef.current?.loadUrl(url)
              }
            />
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('browser.menu')}
          onPress={onOpenMenu}
        />
      </View>
      {isLoading && (
        <View className="absolute inset-x-0 bottom-0">
          <ProgressBar
            fraction={page.progress}
            label={t('browser.loadingPage')}
          />
        </View>
      )}
    </View>
  );
}
