import { closeMonths, createItem, createItemFields, createRecords } from '../../dev/demo/recordBuilders';
import { applyChanges } from '../../test/applyChanges';
import { TEST_CONTEXT } from '../../test/testContext';
import { addItem, deleteItem, restoreItem, updateItem } from './itemChanges';
import { ChangeRefusedError } from './refusal';

const FIRST_ITEM = createItem(1, '2027-03');
const SECOND_ITEM = createItem(2, '2027-03', { category: 'bonus' });
const RECORDS = createRecords({ items: [FIRST_ITEM, SECOND_ITEM] });

test('restores a deleted item at its id', () => {
  expect(applyChanges(RECORDS, deleteItem(FIRST_ITEM), restoreItem(FIRST_ITEM))).toEqual(RECORDS);
});

test("keeps an item that took the deleted item's id", () => {
  const newFields = createItemFields({ category: 'transport' });

  const { items } = applyChanges(
    RECORDS,
    deleteItem(SECOND_ITEM),
    addItem('2027-03', newFields),
    restoreItem(SECOND_ITEM),
  );

  expect(items).toEqual([FIRST_ITEM, createItem(2, '2027-03', newFields), { ...SECOND_ITEM, id: 3 }]);
});

test.each([
  ['addItem', addItem('2027-03', createItemFields())],
  ['updateItem', updateItem(FIRST_ITEM)],
  ['deleteItem', deleteItem(FIRST_ITEM)],
  ['restoreItem', restoreItem(FIRST_ITEM)],
])('%s refuses a closed month', (_name, change) => {
  expect(() => applyChanges(closeMonths(RECORDS, ['2027-03'], TEST_CONTEXT), change)).toThrow(
    ChangeRefusedError,
  );
});
