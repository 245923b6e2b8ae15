import { BUNDLED_TAX_TABLES } from '../src/payroll/taxTables';
import { createChangeContext } from '../src/records/records';

/** The context of a records change on the test clock, 22 March 2027. */
export const TEST_CONTEXT = createChangeContext(BUNDLED_TAX_TABLES, new Date('2027-03-22T10:00'));
