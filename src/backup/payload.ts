import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import { instantSchema } from '../records/fieldSchemas';
import { hasAscendingKeys, LIST_NAMES, type Records } from '../records/records';
import { recordsSchema } from '../records/recordsSchema';
import { BackupError } from './BackupError';

export interface Backup {
  /** In ISO 8601. */
  createdAt: string;
  records: Records;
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
    .refine(
      (records) => LIST_NAMES.every((name) => hasAscendingKeys(records, name)),
      'Keys must be unique and ascending',
    )
    .refine(hasValidReferences, 'Each recurringItemId must refer to a recurring item'),
});

export function encodePayload(backup: Backup): Uint8Array {
  return utf8ToBytes(JSON.stringify(backup));
}

/** Validates every row, and drops fields that the schema does not name. */
export function decodePayload(payload: Uint8Array): Backup {
  try {
    return backupSchema.parse(JSON.parse(bytesToUtf8(payload)));
  } catch (error) {
    throw new BackupError('invalidContent', `The payload is invalid: ${String(error)}`);
  }
}
