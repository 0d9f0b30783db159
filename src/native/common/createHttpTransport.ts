import type { HttpResult, HttpTransport } from '../../services/HttpTransport';
import type { HttpResponse, Spec } from '../specs/NativeHttp';

function convertResponse(response: HttpResponse | null): HttpResult {
  return response
    ? { kind: 'response', status: response.status, body: response.body }
    : { kind: 'responseTooLarge' };
}

export function createHttpTransport(nativeModule: Spec): HttpTransport {
  let lastRequestId = 0;
  return {
    sendPost(request) {
      const requestId = ++lastRequestId;
      return {
        result: nativeModule
          .sendPost(
            requestId,
            request.url,
            request.expectedAuthority,
            request.headers,
            request.body,
            request.timeoutMs,
            request.maxResponseBytes,
          )
          .then(convertResponse),
        cancel: () => nativeModule.cancelRequest(requestId),
      };
    },
  };
}
