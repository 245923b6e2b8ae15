import type { ReactElement, ReactNode } from 'react';

import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';

/** A route is for Pro users if its name starts with one of these. */
const PRO_ROUTE_PREFIXES = ['Forecast', 'Severance', 'Backup', 'Payslip'];

/** Shows the Paywall in the route's position, so that a purchase or restore continues to the route itself. */
function ProGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsPro) ? children : <PaywallScreen />;
}

/** The root navigator's `screenLayout`. */
export function renderWithProGate({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  const isProRoute = PRO_ROUTE_PREFIXES.some((prefix) => route.name.startsWith(prefix));
  return isProRoute ? <ProGate>{children}</ProGate> : children;
}
