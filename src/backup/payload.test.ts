import { POPULATED_BACKUP, POPULATED_RECORDS } from '../../test/backupFiles';
import { decodePayload, encodePayload } from './payload';

const [FIRST_DAY] = POPULATED_RECORDS.days;

function createPayload(recordChanges) {
  return Buffer.from(
    JSON.stringify({ ...POPULATED_BACKUP, records: { ...POPULATED_RECORDS, ...recordChanges } }),
  );
}

test.each([
  ['text that is not JSON', Buffer.from('not json')],
  ['a missing table', createPayload({ labelMappings: undefined })],
  ['a missing profile', createPayload({ profile: null })],
  ['a date that does not exist', createPayload({ days: [{ ...FIRST_DAY, date: '2027-02-30' }] })],
  ['a value outside its limits', createPayload({ days: [{ ...FIRST_DAY, otHours: 25 }] })],
  ['a repeated key', createPayload({ days: [FIRST_DAY, FIRST_DAY] })],
  ['an override without its recurring item', createPayload({ recurringItems: [] })],
])('rejects %s', (_title, payload) => {
  expect(() => decodePayload(payload)).toThrow(expect.objectContaining({ code: 'invalidContent' }));
});

test('orders rows by key', () => {
  const payload = createPayload({ days: [...POPULATED_RECORDS.days].reverse() });

  expect(decodePayload(payload).records.days).toEqual(POPULATED_RECORDS.days);
});

test('drops an entitlement that was added to the payload', () => {
  expect(decodePayload(createPayload({ entitlement: { isPro: true } }))).toEqual(POPULATED_BACKUP);
});

test('refuses to encode records that could not be restored', () => {
  const records = { ...POPULATED_RECORDS, recurringItems: [] };

  expect(() => encodePayload({ ...POPULATED_BACKUP, records })).toThrow('recurringItemId');
});
