import { getRandomBytesAsync } from 'expo-crypto';

import type { SecureRandom } from './secureRandom';

// The synchronous getRandomBytes falls back to Math.random in some development builds.
export const nativeSecureRandom: SecureRandom = { getRandomBytes: getRandomBytesAsync };
