import type { HubCheckResult } from '../../auth/hub-check';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

export function describeHubCheck(result: HubCheckResult | undefined): {
  tone: Tone;
  title: string;
  detail?: string;
} {
  if (result === undefined) {
    return { tone: 'muted', title: i18n.t('auth.hub.checking') };
  }
  if ('health' in result) {
    return {
      tone: 'success',
      title: i18n.t('auth.hub.connected', { version: result.health.version }),
    };
  }
  return {
    tone: 'danger',
    title: i18n.t(`auth.hub.${result.problem}.title`),
    detail: i18n.t(`auth.hub.${result.problem}.detail`),
  };
}
