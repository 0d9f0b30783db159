import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type HttpResponse = {
  status: number;
  body: string;
};

export interface Spec extends TurboModule {
  /** Resolves to null when the response body exceeds `maxResponseBytes`. */
  sendPost(
    requestId: number,
    url: string,
    expectedAuthority: string,
    headers: CodegenTypes.UnsafeObject,
    body: string,
    timeoutMs: number,
    maxResponseBytes: number,
  ): Promise<HttpResponse | null>;
  /** Rejects the request's promise; does nothing when it has settled. */
  cancelRequest(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HttpModule');
