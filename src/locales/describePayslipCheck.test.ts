import { createAlteredMonths } from '../../test/alteredMonths';
import { checkPayslip } from '../payslip/checkPayslip';
import { describeCause } from './describePayslipCheck';
import { createTranslator } from './translator';

const CAUSES = createAlteredMonths(5, 540)
  .flatMap(({ app, slip }) => checkPayslip(app, slip).findings)
  .flatMap((finding) => [finding, ...finding.alternatives])
  .map(({ cause }) => cause);

test.each(['tr', 'en'])('words every cause in %s with all its values', (language) => {
  const translator = createTranslator(language);

  const texts = CAUSES.flatMap((cause) => Object.values(describeCause(translator, cause)));

  expect(texts.filter((text) => /\[missing|NaN|undefined/.test(text))).toEqual([]);
});
