import { LocalFilesProvider } from '../../screens/phone-share/LocalFilesProvider';
import { SharePhoneScreen } from '../../screens/phone-share/SharePhoneScreen';
import { SharingBanner } from '../../screens/phone-share/SharingBanner';
import {
  SharedDirectoriesRow,
  SharePhoneRow,
} from '../../screens/phone-share/ThisPhoneRows';
import type { FeatureUi } from '../types';

export type PhoneShareParams = {
  SharePhone: undefined;
};

export const phoneShareUi: FeatureUi = {
  routes: [{ name: 'SharePhone', getComponent: () => SharePhoneScreen }],
  Provider: LocalFilesProvider,
  Banner: SharingBanner,
  thisPhoneRows: [SharedDirectoriesRow, SharePhoneRow],
};
