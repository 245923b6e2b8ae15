interface KeyDerivationInput {
  password: Uint8Array;
  salt: Uint8Array;
  iterationCount: number;
}

export interface KeyDerivationOptions {
  /** Receives the completed share of the work, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface KeyDeriver {
  /** Derives a 256-bit key with PBKDF2-HMAC-SHA256 without blocking the UI. Rejects when `signal` aborts. */
  deriveKey(input: KeyDerivationInput, options?: KeyDerivationOptions): Promise<Uint8Array>;
}
