export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Reflect.apply(String.fromCharCode, null, bytes));
}

/** Throws if `text` is not base64. */
export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
