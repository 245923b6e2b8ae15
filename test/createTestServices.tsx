import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeAds } from '../dev/fakeAds';
import { createFakeBilling } from '../dev/fakeBilling';
import { BUNDLED_TAX_TABLES } from '../src/payroll/taxTables';
import { PRODUCT_IDS } from '../src/services/billing';
import { DomTaskRunner } from '../src/services/domTasks/DomTaskRunner';
import { nativeSheets } from '../src/services/sheets/nativeSheets';
import { createFakeCamera } from './fakeCamera';
import { FakeExporter } from './fakeExporter';
import { createFakeImageNormalizer, FakeFiles } from './fakeFiles';
import { nodeKeyDeriver, nodeSecureRandom } from './nodeCrypto';

/** Tests choose a date with `fireEvent.changeText(screen.getByLabelText(label), 'YYYY-MM-DD')`. */
function TestDatePicker({ label, value, onChange, children }) {
  return (
    <>
      {children}
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    </>
  );
}

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** Deferred tasks run only when a test calls `runDeferredTasks`. */
function createDeferredTaskQueue() {
  const tasks = new Set();
  return {
    deferTask(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    async runDeferredTasks() {
      // The iteration includes the tasks that each render adds.
      for (const task of tasks) {
        tasks.delete(task);
        await act(async () => task());
      }
    },
  };
}

export function createTestServices(options) {
  const { database, now = '2027-03-22T10:00', language = 'en', pro = false } = options;
  const clock = { now: new Date(now) };
  const files = new FakeFiles();
  return {
    clock,
    getNow: () => clock.now,
    ...createDeferredTaskQueue(),
    taxTables: BUNDLED_TAX_TABLES,
    openDatabase: async () => database,
    storage: createMemoryStorage(),
    display: {
      useLanguage: () => language,
      useFontScale: () => 1,
      setColorScheme: jest.fn(),
      setBackgroundColor: jest.fn(),
    },
    billing: createFakeBilling({ ownedProductId: pro ? PRODUCT_IDS.yearly : null, getNow: () => clock.now }),
    ads: createFakeAds(),
    haptics: { play: jest.fn() },
    dialogs: { confirm: jest.fn(async () => true) },
    sheets: nativeSheets,
    domTaskRunner: new DomTaskRunner({ loadTimeoutMs: 30_000 }),
    files,
    camera: createFakeCamera(files),
    exporter: new FakeExporter(),
    imageNormalizer: createFakeImageNormalizer(files),
    pdfReader: { readPdf: jest.fn(async () => []) },
    textRecognizer: { recognizeText: jest.fn(async () => []) },
    secureRandom: nodeSecureRandom,
    keyDeriver: nodeKeyDeriver,
    DatePicker: TestDatePicker,
  };
}
