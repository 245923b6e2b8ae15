export interface Ads {
  /** Resolves when a banner is ready to show, and rejects when none is available. */
  loadBanner(): Promise<void>;
}

/** The app has no ad network: its banner is a plain placeholder, which is always ready. */
export const placeholderAds: Ads = {
  loadBanner: () => Promise.resolve(),
};
