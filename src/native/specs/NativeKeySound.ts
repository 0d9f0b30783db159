import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `kind` is a `KeySoundKind`. */
  playKeySound(kind: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeySoundModule');
