import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import { instantSchema } from '../records/fieldSchemas';
import { EMPTY_RECORDS, LIST_NAMES, putRows, type Records } from '../records/records';
import { recordsSchema } from '../records/recordsSchema';
import { BackupError } from './BackupError';

export interface Backup {
  /** In ISO 8601. */
  createdAt: string;
  records: Records;
}

/** Orders each list by key. A row with a repeated key replaces the earlier row. */
function sortRecords(records: Records): Records {
  const initialRecords: Records = { ...EMPTY_RECORDS, profile: records.profile };
  return LIST_NAMES.reduce((sorted, name) => putRows(sorted, name, records[name]), initialRecords);
}

function hasUniqueKeys(records: Records): boolean {
  const sortedRecords = sortRecords(records);
  return LIST_NAMES.every((name) => sortedRecords[name].length === records[name].length);
}

function hasValidReferences({ recurringItems, recurringItemOverrides }: Records): boolean {
  const recurringItemIds = new Set(recurringItems.map((item) => item.id));
  return recurringItemOverrides.every((override) => recurringItemIds.has(override.recurringItemId));
}

/** Adds the rules between rows, which the database would otherwise enforce only after the user has confirmed. */
const backupSchema: z.ZodType<Backup> = z.object({
  createdAt: instantSchema,
  records: recordsSchema
    .refine((records) => records.profile !== null, 'profile must not be null')
    .refine(hasUniqueKeys, 'The keys of each list must be unique')
    .refine(hasValidReferences, 'Each recurringItemId must refer to a recurring item')
    .transform(sortRecords),
});

/** Throws for a backup that `decodePayload` would refuse, so that the failure does not wait for a restore. */
export function encodePayload(backup: Backup): Uint8Array {
  return utf8ToBytes(JSON.stringify(backupSchema.parse(backup)));
}

/** Validates every row, and drops fields that the schema does not name. */
export function decodePayload(payload: Uint8Array): Backup {
  try {
    return backupSchema.parse(JSON.parse(bytesToUtf8(payload)));
  } catch (error) {
    throw new BackupError('invalidContent', `The payload is invalid: ${String(error)}`);
  }
}
