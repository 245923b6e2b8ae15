'use dom';

import type { DomTaskProps } from '../domTasks/domTaskProtocol';
import { useDomTaskMethods } from '../domTasks/useDomTaskMethods';
import { createKeyDerivationMethods } from './keyDerivationMethods';

/** Runs PBKDF2 in a WebView, whose JIT makes it more than ten times faster than Hermes. */
export default function KeyDerivationTask(props: DomTaskProps): null {
  useDomTaskMethods(props, createKeyDerivationMethods);
  return null;
}
