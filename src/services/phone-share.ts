export interface PhoneShareServices {}
