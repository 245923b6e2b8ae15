import type { Translator } from '../../locales/translator';
import { type Kurus, toLira } from '../../payroll/money';

/** Returns lira in compact notation, such as `60B` in Turkish and `60K` in English. */
export function formatTick({ t, formatNumber }: Translator, tick: Kurus): string {
  const lira = toLira(tick);
  if (Math.abs(lira) >= 1_000_000) {
    return t('chart.millions', { value: formatNumber(lira / 1_000_000) });
  }
  if (Math.abs(lira) >= 1_000) {
    return t('chart.thousands', { value: formatNumber(lira / 1_000) });
  }
  return formatNumber(lira);
}
