import { RecordRepository } from '../../src/database/RecordRepository';
import { createChangeContext, type Records } from '../../src/records/records';
import type { Services } from '../../src/services/services';
import { DEMO_RECORDS } from './demoRecords';

/** With `demo=custom`, the records are read as JSON from this `sessionStorage` key, which Playwright sets. */
const CUSTOM_RECORDS_KEY = 'customRecords';

function createDemoRecords(services: Services, demo: string): Records {
  if (demo === 'custom') {
    return JSON.parse(sessionStorage.getItem(CUSTOM_RECORDS_KEY)!) as Records;
  }
  return DEMO_RECORDS[demo as keyof typeof DEMO_RECORDS](
    createChangeContext(services.taxTables, services.getNow()),
  );
}

/** Replaces the dev database's records with the demo data named `demo`, if there is one. */
export async function storeDemoRecords(services: Services, demo: string | undefined): Promise<void> {
  if (demo !== undefined) {
    const repository = new RecordRepository(services.openDatabase);
    await repository.load();
    await repository.update(() => ({ records: createDemoRecords(services, demo) }));
  }
}
