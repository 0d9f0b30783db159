// Hermes implements both natively; React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Far below the engine's limit on a call's argument count. */
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return btoa(chunks.join(''));
}

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
