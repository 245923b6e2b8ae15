import { useEffect, useRef } from 'react';

import type { DomTaskBridge, DomTaskCall, DomTaskMethods, DomTaskReply } from './domTaskProtocol';

async function invokeMethod(
  bridge: DomTaskBridge,
  methods: DomTaskMethods,
  { methodName, input }: DomTaskCall,
): Promise<DomTaskReply> {
  try {
    const method = methods[methodName];
    if (!method) {
      throw new Error(`methodName "${methodName}" is not served by this DOM component`);
    }
    return {
      isError: false,
      output: await method(input as never, (fraction) => bridge.onProgress(fraction)),
    };
  } catch (error) {
    return { isError: true, message: String(error) };
  }
}

async function serveCalls(
  bridge: DomTaskBridge,
  createMethods: (endSignal: AbortSignal) => DomTaskMethods,
): Promise<void> {
  const endController = new AbortController();
  const methods = createMethods(endController.signal);
  await bridge.onLoad();
  // The next call is requested while the current one runs, so that the end of the task interrupts it.
  for (let call = await bridge.takeCall(); call; call = await bridge.takeCall()) {
    void invokeMethod(bridge, methods, call).then((reply) => bridge.onReply(reply));
  }
  endController.abort();
}

/**
 * Serves the calls of one task from inside a `'use dom'` component. `createMethods` runs once per task, so
 * its closure can hold state between calls. `endSignal` aborts when the task ends: use it to stop work and
 * release resources, which outlive the component in a browser.
 */
export function useDomTaskMethods(
  bridge: DomTaskBridge,
  createMethods: (endSignal: AbortSignal) => DomTaskMethods,
): void {
  // Expo resends the props after the page loads, which must not start a second loop.
  const isServingRef = useRef(false);

  useEffect(() => {
    if (!isServingRef.current) {
      isServingRef.current = true;
      void serveCalls(bridge, createMethods);
    }
  }, [bridge, createMethods]);
}
