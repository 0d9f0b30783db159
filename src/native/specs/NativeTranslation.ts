import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type Availability =
  | 'ready'
  | 'notDownloaded'
  | 'downloading'
  | 'unsupported'
  | 'deviceUnsupported';

export interface Spec extends TurboModule {
  getAvailability(source: string, target: string): Promise<Availability>;
  translateText(text: string, source: string, target: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TranslationModule');
