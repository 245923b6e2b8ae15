import { applyChange } from '../src/records/applyChange';
import { TEST_CONTEXT } from './testContext';

/** Applies each change in order, with validation and recalculation, on the test clock. */
export function applyChanges(records, ...changes) {
  return changes.reduce((current, change) => applyChange(current, change, TEST_CONTEXT).records, records);
}
