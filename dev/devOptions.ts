import { Platform } from 'react-native';

import { CAMERA_STATES } from './browser/browserCamera';
import { AD_OUTCOMES } from './fakeAds';
import { BILLING_OUTCOMES } from './fakeBilling';

/** The values that the dev controls offer for each option. In the browser, each is also a URL parameter. */
export const DEV_CHOICES = {
  /** Replaces the dev database with demo data, once. */
  demo: ['empty', 'salaryOnly', 'typical', 'oneMonth', 'tenYears'],
  /** Fixes the clock at a local time. The URL parameter accepts any ISO 8601 time. */
  now: ['real', '2027-03-22T10:00', '2027-09-15T10:00', '2028-01-05T10:00'],
  /** `synthetic` adds invented tables for the years before the bundled ones. */
  tables: ['bundled', 'synthetic'],
  /** The system text scale in the browser. */
  fontScale: ['1', '1.3', '2'],
  /** What the fake store account owns at launch: nothing, the yearly plan or the lifetime plan. */
  pro: ['no', 'yes', 'lifetime'],
  /** The fake store's result for purchases and restores. */
  billing: BILLING_OUTCOMES,
  ad: AD_OUTCOMES,
  /** The state of the browser's stand-in camera. */
  camera: CAMERA_STATES,
} as const;

export type DevOptionName = keyof typeof DEV_CHOICES;
export type DevOptions = Partial<Record<DevOptionName, string>>;

export const IS_BROWSER = Platform.OS === 'web';

export function readInitialOptions(): DevOptions {
  return IS_BROWSER ? Object.fromEntries(new URLSearchParams(window.location.search)) : {};
}

/** Returns the options that remain once the demo data of `options.demo` is stored. */
export function consumeDemoOption({ demo, ...options }: DevOptions): DevOptions {
  return demo === 'tenYears' ? { ...options, tables: 'synthetic' } : options;
}

/** Keeps the options across a page reload. */
export function persistOptions(options: DevOptions): void {
  if (IS_BROWSER) {
    window.history.replaceState(null, '', `?${new URLSearchParams(options)}`);
  }
}
