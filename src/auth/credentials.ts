import { i18n } from '../i18n';

export const PASSWORD_MIN_LENGTH = 8;
export const CODE_LENGTH = 6;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Catches typing mistakes. The hub decides whether an address is valid. */
export function validateEmail(email: string): string | undefined {
  return /^[^\s@]+@[^\s@]+$/.test(email.trim())
    ? undefined
    : i18n.t('auth.emailInvalid');
}

export function validatePassword(password: string): string | undefined {
  return password === '' ? i18n.t('auth.passwordMissing') : undefined;
}

export function validateNewPassword(password: string): string | undefined {
  return [...password].length < PASSWORD_MIN_LENGTH
    ? i18n.t('auth.passwordTooShort', { minLength: PASSWORD_MIN_LENGTH })
    : undefined;
}
