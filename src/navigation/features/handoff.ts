import { ContinueBanner } from '../../handoff/ContinueBanner';
import type { FeatureUi } from '../types';

export const handoffUi: FeatureUi = { TabBanner: ContinueBanner };
