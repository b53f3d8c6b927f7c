import { PhoneShareProvider } from '../../screens/phone-share/PhoneShareProvider';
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
  Provider: PhoneShareProvider,
  Banner: SharingBanner,
  thisPhoneRows: [SharedDirectoriesRow, SharePhoneRow],
};
