import type { PhoneShareServices } from '../services/phone-share';

export function createPhoneShareServices(): PhoneShareServices {
  return {};
}
