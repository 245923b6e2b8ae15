import type { ComponentType } from 'react';

import type { SqlConnection } from '../database/connection';
import type { TaxTables } from '../payroll/taxTables';
import type { Ads } from './ads';
import type { Billing } from './billing';
import type { Camera } from './camera/camera';
import type { DatePickerProps } from './datePicker/datePicker';
import type { DeferTask } from './deferTask';
import type { Dialogs } from './dialogs/dialogs';
import type { Display } from './display/display';
import type { DomTaskRunner } from './domTasks/DomTaskRunner';
import type { Exporter } from './exporter/exporter';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { ImageNormalizer } from './imageNormalizer/imageNormalizer';
import type { KeyDeriver } from './keyDeriver/keyDeriver';
import type { PdfReader } from './pdf/pdfReader';
import type { SecureRandom } from './secureRandom/secureRandom';
import type { Sheets } from './sheets/sheets';
import type { KeyValueStorage } from './storage/storage';
import type { TextRecognizer } from './textRecognizer/textRecognizer';

/** Everything that the app takes from its environment. An entry point creates it and passes it to `App`. */
export interface Services {
  getNow(): Date;
  deferTask: DeferTask;
  taxTables: TaxTables;
  openDatabase(): Promise<SqlConnection>;
  storage: KeyValueStorage;
  display: Display;
  haptics: Haptics;
  billing: Billing;
  ads: Ads;
  dialogs: Dialogs;
  sheets: Sheets;
  domTaskRunner: DomTaskRunner;
  files: Files;
  camera: Camera;
  exporter: Exporter;
  imageNormalizer: ImageNormalizer;
  pdfReader: PdfReader;
  textRecognizer: TextRecognizer;
  secureRandom: SecureRandom;
  keyDeriver: KeyDeriver;
  DatePicker: ComponentType<DatePickerProps>;
}
