export interface SecureRandom {
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
}
