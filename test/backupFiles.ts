import {
  closeMonths,
  createAbsenceDay,
  createItem,
  createItemFields,
  createOvertimeDay,
  createRecords,
} from '../dev/demo/recordBuilders';
import { encodeContainer } from '../src/backup/container';
import { encryptPayload } from '../src/backup/encryption';
import { encodePayload } from '../src/backup/payload';
import { nodeKeyDeriver, nodeSecureRandom } from './nodeCrypto';
import { TEST_CONTEXT } from './testContext';

export const PASSPHRASE = 'abcdefgh';

const MEAL_PAY = createItemFields({
  category: 'meal',
  amount: 35_000,
  isDailyRate: true,
  hasMealExemption: true,
});

/** Has at least one row in every table. */
export const POPULATED_RECORDS = closeMonths(
  createRecords({
    profile: { birthDate: '1990-05-17' },
    salaryChanges: [{ effectiveMonth: '2027-02', salaryType: 'net', monthlyAmount: 6_000_000 }],
    openingTaxBases: [{ month: '2026-09', amount: 40_000_000 }],
    days: [
      { ...createOvertimeDay('2027-01-12', 2.5), note: 'Sayım için geç çıkıldı; "İş" bitti 🙂' },
      createAbsenceDay('2027-02-15', 'leave'),
      createOvertimeDay('2027-03-07', 6, 'rest'),
    ],
    items: [
      createItem(1, '2027-01', { label: 'Satış primi' }),
      createItem(2, '2027-03', { kind: 'deduction', category: 'advance' }),
    ],
    recurringItems: [{ id: 1, startMonth: '2027-01', endMonth: null, ...MEAL_PAY }],
    recurringItemOverrides: [{ recurringItemId: 1, month: '2027-02', isSkipped: true, ...MEAL_PAY }],
    payslipComparisons: [
      {
        id: 1,
        month: '2027-01',
        source: 'pdf',
        lines: [
          { key: 'incomeTax', appValue: 438_396, slipValue: 448_396, diff: 10_000 },
          { key: 'stampDuty', appValue: 26_098, slipValue: null, diff: null },
        ],
        createdAt: '2027-02-05T08:30:00.000Z',
      },
    ],
    labelMappings: [{ normalizedLabel: 'gv kesintisi', lineKey: 'incomeTax' }],
  }),
  ['2027-01', '2027-02'],
  TEST_CONTEXT,
);

export const POPULATED_BACKUP = { createdAt: '2027-03-15T09:00:00.000Z', records: POPULATED_RECORDS };

/** Returns the bytes of a backup file that `PASSPHRASE` opens. `headerChanges` is applied after encryption. */
export async function createBackupFile(payload = encodePayload(POPULATED_BACKUP), headerChanges = {}) {
  const { deriveKey } = nodeKeyDeriver;
  const { header, ciphertext } = await encryptPayload(
    payload,
    PASSPHRASE,
    deriveKey,
    nodeSecureRandom.getRandomBytes,
  );
  return encodeContainer({ header: { ...header, ...headerChanges }, ciphertext });
}
