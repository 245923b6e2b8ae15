import { applyRate, applyRateInWholeLira, multiplyDivide } from './money';

test('rounds half a kuruş up', () => {
  expect(applyRate(5_199_250, 0.01)).toBe(51_993);
});

test('rounds less than half a kuruş down', () => {
  expect(applyRate(5_199_249, 0.01)).toBe(51_992);
});

test('is exact when the product exceeds 2^53', () => {
  expect(multiplyDivide(999_999_999, 74_294_631, 70_000)).toBe(1_061_351_870_367);
});

test('truncates a pension contribution to whole lira', () => {
  expect(applyRateInWholeLira(5_572_400, 0.03)).toBe(167_100);
});
