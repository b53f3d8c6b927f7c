import Sparkles from 'lucide-react-native/icons/sparkles';
import { selectWaitingJobCount } from '../../jobs/job-selectors';
import { AgentsScreen } from '../../screens/jobs/AgentsScreen';
import { JobDetailScreen } from '../../screens/jobs/JobDetailScreen';
import { NewJobScreen } from '../../screens/jobs/NewJobScreen';
import { useAppSelector } from '../../store/hooks';
import type { FeatureUi } from '../types';

export type JobsParams = {
  NewJob:
    | {
        deviceId?: string;
        instruction?: string;
        /** Terminal text to ask about, in place of `instruction`. */
        quotedText?: string;
        /** A finished job that this one follows. `summary` is quoted before the instruction. */
        earlierJob?: { title: string; summary: string };
        workDir?: string;
      }
    | undefined;
  JobDetail: { jobId: string };
};

function useWaitingJobCount(): number {
  return useAppSelector(selectWaitingJobCount);
}

export const jobsUi: FeatureUi = {
  tab: {
    name: 'Agents',
    labelKey: 'jobs.title',
    icon: Sparkles,
    useBadgeCount: useWaitingJobCount,
    getComponent: () => AgentsScreen,
  },
  fullScreenRoutes: [
    { name: 'NewJob', getComponent: () => NewJobScreen },
    { name: 'JobDetail', getComponent: () => JobDetailScreen },
  ],
};
