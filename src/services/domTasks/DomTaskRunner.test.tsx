import { act, render } from '@testing-library/react-native';

import { simulateDomBridge } from '../../../test/simulateDomBridge';
import { DomTaskHost } from './DomTaskHost';
import { DomTaskRunner } from './DomTaskRunner';
import { useDomTaskMethods } from './useDomTaskMethods';

const LOAD_TIMEOUT_MS = 30_000;
const CALL_TIMEOUT_MS = 5_000;

const onTaskEnd = jest.fn();

function createMethods(endSignal) {
  let total = 0;
  endSignal.addEventListener('abort', onTaskEnd);
  return {
    add: async (amount) => (total += amount),
    echo: async (input) => input,
    reportHalf: async (_input, onProgress) => onProgress(0.5),
    fail: async () => Promise.reject(new RangeError('pageIndex is out of range')),
    hang: () => new Promise(() => {}),
  };
}

function TestComponent(props) {
  useDomTaskMethods(props, createMethods);
  return null;
}

const BridgedComponent = simulateDomBridge(TestComponent);

function renderRunner() {
  const runner = new DomTaskRunner({ loadTimeoutMs: LOAD_TIMEOUT_MS });
  const view = render(<DomTaskHost runner={runner} />);
  const startTask = (performCalls, options = {}) =>
    runner
      .runTask(
        {
          loadComponent: async () => ({ default: BridgedComponent }),
          callTimeoutMs: CALL_TIMEOUT_MS,
          ...options,
        },
        performCalls,
      )
      .catch((error) => error);
  return { runner, view, startTask };
}

async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function runTask(performCalls, options = {}, durationMs = 100) {
  const outcome = renderRunner().startTask(performCalls, options);
  await advanceTime(durationMs);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  onTaskEnd.mockClear();
});

afterEach(() => jest.useRealTimers());

test('passes the input and the output as JSON', async () => {
  const output = await runTask((callMethod) => callMethod('echo', { date: new Date(0) }));

  expect(output).toEqual({ date: '1970-01-01T00:00:00.000Z' });
});

test('keeps the state of the component between calls', async () => {
  const total = await runTask(async (callMethod) => {
    await callMethod('add', 2);
    return callMethod('add', 3);
  });

  expect(total).toBe(5);
});

test('gives concurrent tasks separate components', async () => {
  const { startTask } = renderRunner();
  const totals = Promise.all([2, 3].map((amount) => startTask((callMethod) => callMethod('add', amount))));
  await advanceTime();

  expect(await totals).toEqual([2, 3]);
});

test('forwards progress', async () => {
  const onProgress = jest.fn();
  await runTask((callMethod) => callMethod('reportHalf', null, onProgress));

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('rejects with the message of a failed method', async () => {
  const error = await runTask((callMethod) => callMethod('fail', null));

  expect(error).toMatchObject({ code: 'methodFailed', message: expect.stringContaining('pageIndex') });
});

test('rejects overlapping calls', async () => {
  const error = await runTask((callMethod) => Promise.all([callMethod('add', 1), callMethod('add', 2)]));

  expect(error.message).toContain('before the previous call settled');
});

test('rejects when the module cannot be loaded', async () => {
  const loadError = new Error('chunk not found');

  expect(await runTask(jest.fn(), { loadComponent: () => Promise.reject(loadError) })).toBe(loadError);
});

test('rejects when the component does not load in time', async () => {
  const error = await runTask(
    jest.fn(),
    { loadComponent: async () => ({ default: () => null }) },
    LOAD_TIMEOUT_MS,
  );

  expect(error.code).toBe('loadTimeout');
});

test('rejects when a call exceeds its timeout', async () => {
  const error = await runTask((callMethod) => callMethod('hang', null), {}, CALL_TIMEOUT_MS + 100);

  expect(error.code).toBe('callTimeout');
});

test('does not count the time between calls towards a timeout', async () => {
  const performCalls = async (callMethod) => {
    await callMethod('add', 1);
    await new Promise((resolve) => setTimeout(resolve, LOAD_TIMEOUT_MS));
    return callMethod('add', 1);
  };

  expect(await runTask(performCalls, {}, LOAD_TIMEOUT_MS + 100)).toBe(2);
});

test('rejects when the signal aborts during a call', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 50);

  const error = await runTask((callMethod) => callMethod('hang', null), { signal: controller.signal });

  expect(error.code).toBe('aborted');
});

test('makes no call when the signal is already aborted', async () => {
  const controller = new AbortController();
  const performCalls = jest.fn();
  controller.abort();

  await runTask(performCalls, { signal: controller.signal });

  expect(performCalls).not.toHaveBeenCalled();
});

test('signals the end of the task to a method that is still running', async () => {
  await runTask((callMethod) => callMethod('hang', null), {}, CALL_TIMEOUT_MS + 100);

  expect(onTaskEnd).toHaveBeenCalledTimes(1);
});

test('rejects when the WebView is reloaded', async () => {
  const { runner, view, startTask } = renderRunner();
  const outcome = startTask((callMethod) => callMethod('hang', null));
  await advanceTime();

  view.rerender(<DomTaskHost key="reloaded" runner={runner} />);
  await advanceTime();

  expect((await outcome).code).toBe('reloaded');
});

test('unmounts the component when the task ends', async () => {
  const { view, startTask } = renderRunner();
  startTask((callMethod) => callMethod('add', 1));
  await advanceTime();

  expect(view.toJSON()).toBeNull();
});
