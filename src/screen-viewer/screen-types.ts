import type { Schemas } from '../api/types';

export type DevicePlatform = Schemas['Device']['platform'];
export type ScreenAction = Schemas['ScreenInput']['actions'][number];
export type ScreenDisplay = Schemas['ScreenDisplay'];
export type ScreenFrame = Schemas['ScreenFrame'];
export type ScreenMode = Schemas['ScreenMode'];
export type ScreenModifier = Schemas['ScreenModifier'];
export type ScreenPointerShape = Schemas['ScreenPointerShape'];
export type ScreenQuality = Schemas['ScreenQuality'];
export type ScreenViewport = Schemas['ScreenViewport'];
export type ScreenWindow = Schemas['ScreenWindow'];
