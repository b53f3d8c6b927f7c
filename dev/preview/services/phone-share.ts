import type { PhoneShareServices } from '../../../src/services/phone-share';

export function createPhoneShareServices(): PhoneShareServices {
  return {};
}
