export const chart = { thousands: '%{value}B', millions: '%{value}Mn' };
