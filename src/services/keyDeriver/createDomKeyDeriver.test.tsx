import { act, render, waitFor } from '@testing-library/react-native';

import { nodeKeyDeriver } from '../../../test/nodeCrypto';
import { simulateDomBridge } from '../../../test/simulateDomBridge';
import { DomTaskHost } from '../domTasks/DomTaskHost';
import { DomTaskRunner } from '../domTasks/DomTaskRunner';
import { useDomTaskMethods } from '../domTasks/useDomTaskMethods';
import { createDomKeyDeriver } from './createDomKeyDeriver';
import { createKeyDerivationMethods } from './keyDerivationMethods';

const INPUT = {
  password: new TextEncoder().encode('şifreĞİı'),
  salt: new Uint8Array(16).fill(200),
  iterationCount: 1000,
};

// Babel replaces the 'use dom' module with a WebView, so its methods are mounted directly.
const BridgedTask = simulateDomBridge((props) => {
  useDomTaskMethods(props, createKeyDerivationMethods);
  return null;
});

async function deriveKey(options = {}) {
  const runner = new DomTaskRunner({ loadTimeoutMs: 30_000 });
  const runTask = runner.runTask.bind(runner);
  runner.runTask = (taskOptions, performCalls) =>
    runTask({ ...taskOptions, loadComponent: async () => ({ default: BridgedTask }) }, performCalls);
  render(<DomTaskHost runner={runner} />);
  const onSettled = jest.fn();

  await act(
    async () => void createDomKeyDeriver(runner).deriveKey(INPUT, options).then(onSettled, onSettled),
  );
  await waitFor(() => expect(onSettled).toHaveBeenCalled(), { timeout: 30_000 });
  return onSettled.mock.calls[0][0];
}

test('derives the same key as Node', async () => {
  expect([...(await deriveKey())]).toEqual([...(await nodeKeyDeriver.deriveKey(INPUT))]);
});

test('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await deriveKey({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await deriveKey({ signal: controller.signal })).toMatchObject({ code: 'aborted' });
});
