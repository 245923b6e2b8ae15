import type { ComponentType } from 'react';

import type { DomTaskProps } from '../src/services/domTasks/domTaskProtocol';

async function transmit(value: unknown) {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return JSON.parse(JSON.stringify({ value })).value;
}

/** Wraps a DOM component so that its function props behave like Expo's bridge: async and JSON-serialized. */
export function simulateDomBridge(Component: ComponentType<DomTaskProps>) {
  return function BridgedComponent({ dom, ...actions }: DomTaskProps) {
    const proxies = Object.entries(actions).map(([name, action]) => [
      name,
      async (...args: unknown[]) => transmit(await action(...(await transmit(args)))),
    ]);
    return <Component {...Object.fromEntries(proxies)} />;
  };
}
