import { listPayShares } from './payShares';

const EMPTY_RESULT = {
  net: 0,
  sgkWorker: 0,
  unemployment: 0,
  incomeTax: 0,
  stampDuty: 0,
  otherDeductions: 0,
};

test('rounds three equal shares to a total of 100', () => {
  const shares = listPayShares({ ...EMPTY_RESULT, net: 100, sgkWorker: 100, incomeTax: 100 });

  expect(shares.map(({ percent }) => percent)).toEqual([33, 34, 33]);
});

test('leaves out a negative net amount', () => {
  const shares = listPayShares({ ...EMPTY_RESULT, net: -100, otherDeductions: 500 });

  expect(shares).toEqual([{ key: 'other', percent: 100 }]);
});

test('has no shares in a month without pay', () => {
  expect(listPayShares(EMPTY_RESULT)).toEqual([]);
});
