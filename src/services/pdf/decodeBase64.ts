export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  // Uint8Array.from with a callback takes seconds on a 20 MB file.
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
