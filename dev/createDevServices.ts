import { BUNDLED_TAX_TABLES } from '../src/payroll/taxTables';
import { PRODUCT_IDS, type ProductId } from '../src/services/billing';
import { createNativeServices } from '../src/services/createNativeServices';
import { nativeDisplay } from '../src/services/display/nativeDisplay';
import type { Services } from '../src/services/services';
import { type CameraState, createBrowserCamera } from './browser/browserCamera';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserDialogs } from './browser/browserDialogs';
import { browserExporter } from './browser/browserExporter';
import { browserFiles } from './browser/browserFiles';
import { browserSheets } from './browser/browserSheets';
import { createSyntheticTables } from './demo/syntheticTables';
import { type DevOptions, IS_BROWSER } from './devOptions';
import { type AdOutcome, createFakeAds } from './fakeAds';
import { type BillingOutcome, createFakeBilling } from './fakeBilling';
import { tesseractTextRecognizer } from './ocr/tesseractTextRecognizer';

const OWNED_PRODUCT_IDS: Record<string, ProductId> = {
  yes: PRODUCT_IDS.yearly,
  lifetime: PRODUCT_IDS.lifetime,
};

/** Stand-ins for what a browser lacks. */
function createBrowserServices(options: DevOptions): Partial<Services> {
  return {
    display: {
      ...nativeDisplay,
      useFontScale: () => Number(options.fontScale ?? 1),
      setColorScheme: () => undefined,
      setBackgroundColor: () => undefined,
    },
    dialogs: browserDialogs,
    sheets: browserSheets,
    files: browserFiles,
    camera: createBrowserCamera(options.camera as CameraState | undefined),
    exporter: browserExporter,
    textRecognizer: tesseractTextRecognizer,
    DatePicker: BrowserDatePicker,
  };
}

export function createDevServices(options: DevOptions): Services {
  const { now = 'real', tables } = options;
  const getNow = (): Date => (now === 'real' ? new Date() : new Date(now));
  return {
    ...createNativeServices({
      databaseName: 'elegecen-dev.db',
      storageKeyPrefix: 'dev.',
      domLoadTimeoutMs: 30_000,
    }),
    getNow,
    billing: createFakeBilling({
      outcome: options.billing as BillingOutcome | undefined,
      ownedProductId: OWNED_PRODUCT_IDS[options.pro ?? 'no'],
      getNow,
    }),
    ads: createFakeAds(options.ad as AdOutcome | undefined),
    taxTables: tables === 'synthetic' ? createSyntheticTables() : BUNDLED_TAX_TABLES,
    ...(IS_BROWSER ? createBrowserServices(options) : {}),
  };
}
