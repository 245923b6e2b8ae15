import { BUNDLED_TAX_TABLES } from '../payroll/taxTables';
import { placeholderAds } from './ads';
import { nativeCamera } from './camera/nativeCamera';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { deferTask } from './deferTask';
import { nativeDialogs } from './dialogs/nativeDialogs';
import { nativeDisplay } from './display/nativeDisplay';
import { DomTaskRunner } from './domTasks/DomTaskRunner';
import { createNativeExporter } from './exporter/createNativeExporter';
import { nativeFiles } from './files/nativeFiles';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeImageNormalizer } from './imageNormalizer/nativeImageNormalizer';
import { createDomKeyDeriver } from './keyDeriver/createDomKeyDeriver';
import { createDomPdfReader } from './pdf/createDomPdfReader';
import { nativeSecureRandom } from './secureRandom/nativeSecureRandom';
import { nativeBilling } from './nativeBilling';
import type { Services } from './services';
import { nativeSheets } from './sheets/nativeSheets';
import { openNativeDatabase } from './sqlite/openNativeDatabase';
import { createNativeStorage } from './storage/createNativeStorage';
import { mlKitTextRecognizer } from './textRecognizer/mlKitTextRecognizer';

interface NativeServiceOptions {
  databaseName: string;
  storageKeyPrefix: string;
  /** The time that a hidden DOM component may take to load. */
  domLoadTimeoutMs: number;
}

export function createNativeServices(options: NativeServiceOptions): Services {
  const domTaskRunner = new DomTaskRunner({ loadTimeoutMs: options.domLoadTimeoutMs });
  return {
    getNow: () => new Date(),
    deferTask,
    taxTables: BUNDLED_TAX_TABLES,
    openDatabase: () => openNativeDatabase(options.databaseName),
    storage: createNativeStorage(options.storageKeyPrefix),
    display: nativeDisplay,
    haptics: nativeHaptics,
    billing: nativeBilling,
    ads: placeholderAds,
    dialogs: nativeDialogs,
    sheets: nativeSheets,
    domTaskRunner,
    files: nativeFiles,
    camera: nativeCamera,
    exporter: createNativeExporter(nativeFiles),
    imageNormalizer: nativeImageNormalizer,
    pdfReader: createDomPdfReader(domTaskRunner),
    textRecognizer: mlKitTextRecognizer,
    secureRandom: nativeSecureRandom,
    keyDeriver: createDomKeyDeriver(domTaskRunner),
    DatePicker: NativeDatePicker,
  };
}
