import type { ProductId, Purchase } from '../services/billing';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_LIMIT_MS = 7 * 24 * HOUR_MS;
/** Allows for automatic corrections of the device clock. */
const CLOCK_ROLLBACK_TOLERANCE_MS = HOUR_MS;

/** Times are instants in ISO 8601. */
export interface Entitlement {
  isPro: boolean;
  productId: ProductId | null;
  expiresAt: string | null;
  lastVerified: string;
  /** The latest clock reading since `lastVerified`. An earlier reading means that the clock was set back. */
  lastSeen: string;
}

/** Returns the entitlement for the store's answer `purchase`, received at `now`. */
export function createEntitlement(purchase: Purchase | null, now: Date): Entitlement {
  return {
    isPro: purchase !== null,
    productId: purchase?.productId ?? null,
    expiresAt: purchase?.expiresAt ?? null,
    lastVerified: now.toISOString(),
    lastSeen: now.toISOString(),
  };
}

/**
 * Returns the cached `entitlement` as of `now`. Pro ends 7 days after `lastVerified`, or when the clock is
 * set back, and only a store answer restores it. `expiresAt` does not end Pro: only the store knows whether
 * the subscription renewed or is in a grace period.
 */
export function applyOfflineLimit(entitlement: Entitlement, now: Date): Entitlement {
  const lastSeenMs = Date.parse(entitlement.lastSeen);
  const isWithinLimit = now.getTime() - Date.parse(entitlement.lastVerified) <= OFFLINE_LIMIT_MS;
  const isClockSetBack = now.getTime() < lastSeenMs - CLOCK_ROLLBACK_TOLERANCE_MS;

  return {
    ...entitlement,
    isPro: entitlement.isPro && isWithinLimit && !isClockSetBack,
    lastSeen: new Date(Math.max(lastSeenMs, now.getTime())).toISOString(),
  };
}
