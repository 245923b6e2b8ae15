import type { Ads } from '../src/services/ads';

export const AD_OUTCOMES = ['loaded', 'failed', 'slow'] as const;
export type AdOutcome = (typeof AD_OUTCOMES)[number];

const SLOW_LOAD_MS = 10_000;

export function createFakeAds(outcome: AdOutcome = 'loaded'): Ads {
  return {
    async loadBanner() {
      if (outcome === 'failed') throw new Error('The fake ad outcome is "failed"');
      if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_MS));
    },
  };
}
