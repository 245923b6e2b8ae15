import { scoreCase } from './scoreCase';

test.each([
  ['correct', { amount: 4_521_627, isUncertain: false }],
  ['wrong', { amount: 4_521_628, isUncertain: false }],
  ['missing', { amount: 4_521_627, isUncertain: true }],
  ['missing', undefined],
])('scores as %s the value %j', (outcome, net) => {
  const scores = scoreCase(
    { file: 'payslip.pdf', lines: { net: 45_216.27 } },
    { month: null, lines: { net } },
  );

  expect(scores).toMatchObject([{ outcome }]);
});
