import { startTransition, useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * Returns undefined at first, and then the last `value` with which the screen settled. The render that follows
 * is a transition, which a tap interrupts, so it can prepare content that is not visible yet.
 */
export function useSettledValue<Value>(value: Value): Value | undefined {
  const { deferTask } = useServices();
  const [settledValue, setSettledValue] = useState<Value>();
  useEffect(() => deferTask(() => startTransition(() => setSettledValue(() => value))), [deferTask, value]);
  return settledValue;
}
