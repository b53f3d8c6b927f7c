import type { Tone } from '../theme';
import { formatHost } from './address';

const BADGE_TONES: Tone[] = ['link', 'success', 'agent', 'warning'];

/** A letter replaces the site's favicon, which would need a request. */
export function getSiteInitial(url: string): string {
  return /[a-z\d]/.exec(formatHost(url))?.[0].toUpperCase() ?? '';
}

/** Returns the tones in rotation, so that adjacent indexes never share one. */
export function getToneAt(index: number): Tone {
  return BADGE_TONES[index % BADGE_TONES.length];
}

export function findLeastUsedTone(usedTones: Tone[]): Tone {
  const useCounts = BADGE_TONES.map(
    tone => usedTones.filter(usedTone => usedTone === tone).length,
  );
  return BADGE_TONES[useCounts.indexOf(Math.min(...useCounts))];
}
