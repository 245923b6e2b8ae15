import type { chart as turkishChart } from '../tr/chart';

export const chart: typeof turkishChart = { thousands: '%{value}K', millions: '%{value}M' };
