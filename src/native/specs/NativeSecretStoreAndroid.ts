import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, secret: string): Promise<void>;
  deleteSecret(alias: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SecretStoreAndroid');
