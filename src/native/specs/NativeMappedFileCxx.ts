import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Returns an `ArrayBuffer`, a type that codegen lacks. The mapping ends when the buffer is collected. */
  mapFileRange(
    path: string,
    offset: number,
    length: number,
  ): CodegenTypes.UnsafeObject;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MappedFileCxx');
