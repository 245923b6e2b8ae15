import { useEffect } from 'react';

import { EMPTY_RECORDS } from '../records/records';
import { recordsSchema } from '../records/recordsSchema';
import { useServices } from './useServices';

/** Modules load on first use. This loads zod and the record schemas after launch, ahead of the first entry. */
export function useSchemaPreload(): void {
  const { deferTask } = useServices();
  useEffect(() => deferTask(() => recordsSchema.parse(EMPTY_RECORDS)), [deferTask]);
}
