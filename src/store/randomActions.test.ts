import fc from 'fast-check';

import { createRecords } from '../../dev/demo/recordBuilders';
import {
  amountArbitrary,
  dateArbitrary,
  dayArbitrary,
  itemFieldsArbitrary,
  monthArbitrary,
  profileArbitrary,
  PROPERTY_SEED,
} from '../../test/payrollArbitraries';
import { TEST_CONTEXT } from '../../test/testContext';
import { createTestDatabase, readStoredRecords, storeRecords } from '../../test/testDatabase';
import { calculateMonth } from '../payroll/calculateMonth';
import { getMonthKey, getMonthNumber, shiftDate, shiftMonth } from '../payroll/dates';
import { isRecurringIn } from '../payroll/items';
import { Ledger } from '../payroll/ledger';
import { deleteDay, saveDay } from '../records/dayChanges';
import { applyDayRange, planDayRange, RANGE_STATUSES } from '../records/dayRangeChanges';
import { addItem, deleteItem } from '../records/itemChanges';
import { closeMonth, reopenMonth } from '../records/monthChanges';
import {
  deleteOpeningTaxBase,
  saveCumulativeBase,
  saveSalaryChange,
  updateProfile,
} from '../records/profileChanges';
import {
  addRecurringItem,
  changeRecurringItem,
  overrideRecurringItem,
  stopRecurringItem,
} from '../records/recurringItemChanges';
import { ChangeRefusedError } from '../records/refusal';
import { createStore } from './createStore';
import { loadRecords, updateRecords } from './recordsSlice';

const RESTART = 'restart';

function createArbitrary(createChange, ...argumentArbitraries) {
  return fc.tuple(...argumentArbitraries).map((values) => createChange(...values));
}

function markRange(firstDate, dayCount, status) {
  return (records, context) => {
    const range = { firstDate, lastDate: shiftDate(firstDate, dayCount), status };
    return applyDayRange(planDayRange(records, context.tables, range))(records, context);
  };
}

function deleteFirstItem(records, context) {
  return records.items.length === 0 ? records : deleteItem(records.items[0])(records, context);
}

function editRecurringItem(createChange, month, fields, isSkipped) {
  return (records, context) => {
    const item = records.recurringItems.find((candidate) => isRecurringIn(candidate, month));
    return item === undefined
      ? records
      : createChange(item.id, month, fields, { isSkipped })(records, context);
  };
}

const actionArbitrary = fc.oneof(
  { arbitrary: createArbitrary(closeMonth, monthArbitrary), weight: 5 },
  createArbitrary(reopenMonth, monthArbitrary),
  createArbitrary(saveDay, dayArbitrary),
  createArbitrary(deleteDay, dateArbitrary),
  createArbitrary(markRange, dateArbitrary, fc.nat(20), fc.constantFrom(...RANGE_STATUSES)),
  createArbitrary(addItem, monthArbitrary, itemFieldsArbitrary),
  fc.constant(deleteFirstItem),
  createArbitrary(addRecurringItem, monthArbitrary, itemFieldsArbitrary),
  createArbitrary(
    editRecurringItem,
    fc.constantFrom(changeRecurringItem, overrideRecurringItem, stopRecurringItem),
    monthArbitrary,
    itemFieldsArbitrary,
    fc.boolean(),
  ),
  createArbitrary(updateProfile, profileArbitrary),
  createArbitrary(
    (effectiveMonth, monthlyAmount) =>
      saveSalaryChange({ effectiveMonth, salaryType: 'gross', monthlyAmount }),
    monthArbitrary,
    amountArbitrary,
  ),
  createArbitrary(
    saveCumulativeBase,
    monthArbitrary.filter((month) => getMonthNumber(month) < 12),
    amountArbitrary,
  ),
  createArbitrary(deleteOpeningTaxBase, monthArbitrary),
  fc.constant(RESTART),
);

async function startStore(database) {
  const getNow = () => new Date(TEST_CONTEXT.timestamp);
  const store = createStore({ getNow, taxTables: TEST_CONTEXT.tables, openDatabase: async () => database });
  await store.dispatch(loadRecords());
  return store;
}

async function runActions(actions) {
  const database = await createTestDatabase();
  await storeRecords(database, createRecords());
  let store = await startStore(database);
  for (const action of actions) {
    if (action === RESTART) {
      store = await startStore(database);
    } else {
      await store
        .dispatch(updateRecords(action))
        .catch((error) => expect(error).toBeInstanceOf(ChangeRefusedError));
    }
  }
  return { storedRecords: await readStoredRecords(database), shownRecords: store.getState().records };
}

/** Walks every month since the first table in order, using no stored result and none of the ledger's chaining. */
function calculateFromScratch(records) {
  const ledger = new Ledger(records, TEST_CONTEXT.tables);
  const firstMonth = ['2024-01', getMonthKey(records.profile.employmentStart)].sort().at(-1);
  const results = new Map();
  for (let month = firstMonth; month <= '2027-03'; month = shiftMonth(month, 1)) {
    const previous = results.get(shiftMonth(month, -1));
    const enteredBase = records.openingTaxBases.find((base) => base.month === month)?.amount;
    const input =
      records.closedMonths.find((closed) => closed.month === month)?.input ?? ledger.createInput(month);
    const opening = {
      cumulativeBase: getMonthNumber(month) === 1 ? 0 : (enteredBase ?? previous?.cumulativeBaseEnd ?? 0),
      sgkCarryOver: previous?.sgkCarryOverEnd ?? { older: 0, newer: 0 },
    };
    results.set(month, calculateMonth(input, opening));
  }
  return results;
}

function assertAfterRandomActions(assertOutcome) {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 20, maxLength: 60 });
  return fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => assertOutcome(await runActions(actions))),
    { seed: PROPERTY_SEED, numRuns: 60 },
  );
}

test('random actions with restarts leave stored results equal to a calculation from scratch', async () => {
  await assertAfterRandomActions(({ storedRecords }) => {
    const expectedResults = calculateFromScratch(storedRecords);

    for (const { month, result } of storedRecords.closedMonths.filter((closed) =>
      expectedResults.has(closed.month),
    )) {
      expect(result).toEqual(expectedResults.get(month));
    }
  });
});

test('random actions with restarts leave the store equal to the database', async () => {
  await assertAfterRandomActions(({ storedRecords, shownRecords }) => {
    expect(shownRecords).toEqual(storedRecords);
  });
});
