import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/** react-native-webview cannot delete cookies, and clears caches only through a mounted view. */
export interface Spec extends TurboModule {
  clearSiteData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSiteData');
