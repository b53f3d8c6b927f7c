import { en } from './en';
import { i18n } from './index';

type ErrorKey = Extract<keyof typeof en, `error.${string}`>;

function isErrorKey(key: string): key is ErrorKey {
  return key in en;
}

/** Returns the `code` of a failed REST call or socket request. */
export function getErrorCode(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/**
 * Returns text for the user: the string `error.CODE` where one is defined, and
 * otherwise the message that the hub or the device sent.
 */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (code === undefined) {
    return i18n.t('error.unknown');
  }
  const key = `error.${code}`;
  return isErrorKey(key) ? i18n.t(key) : (error as { message: string }).message;
}
