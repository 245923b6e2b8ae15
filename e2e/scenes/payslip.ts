import { DEMO_RECORDS } from '../../dev/demo/demoRecords';
import { SAMPLE_PAYSLIP_ROWS } from '../../dev/demo/samplePayslip';
import { TEST_CONTEXT } from '../../test/testContext';
import { fillField, tap } from '../fixtures';
import { openPayslipCheck, pickFile, printPayslipPdf, replaceRows, typeLines } from '../payslipSteps';

const CASE_DIRECTORY = 'test/cases/payslips';
const READ_TIMEOUT = { timeout: 90_000 };

const FEBRUARY_ROWS = replaceRows({
  Dönem: ['Dönem', 'Şubat 2027'],
  'Fazla Mesai': ['Vardiya Telafisi', '6.300,00'],
  'Damga Vergisi': ['Damga Vergisi', '24.731,00'],
});

const SAVED_RECORDS = {
  ...DEMO_RECORDS.typical(TEST_CONTEXT),
  labelMappings: [{ normalizedLabel: 'vardiya telafisi', lineKey: 'overtimeTotal' }],
  payslipComparisons: [
    ['2027-01', 'photo', 5_406_070, 5_406_070],
    ['2027-02', 'pdf', 5_406_070, 5_456_070],
    ['2027-03', 'manual', 5_500_000, 5_481_573],
  ].map(([month, source, appValue, slipValue], index) => ({
    id: index + 1,
    month,
    source,
    lines: [{ key: 'net', appValue, slipValue, diff: slipValue - appValue }],
    createdAt: `${month}-20T09:00:00.000Z`,
  })),
};

/** Runs `steps` in order from the source choice. */
function createScene(name, steps, options = {}) {
  return {
    name: `payslip-${name}`,
    options: { demo: 'typical', pro: 'yes', ...options },
    async prepare(page, translator) {
      for (const runStep of [openPayslipCheck, ...steps]) {
        await runStep(page, translator);
      }
    },
  };
}

const tapKey =
  (key, parameters?) =>
  (page, { t }) =>
    tap(page, t(key, parameters));
const waitForText =
  (key) =>
  (page, { t }) =>
    page.getByText(t(key)).last().waitFor(READ_TIMEOUT);
const pickCase =
  (source, fileName) =>
  (page, { t }) =>
    pickFile(page, t(`payslip.start.${source}`), `${CASE_DIRECTORY}/${fileName}`);
const pickPages =
  (pages) =>
  async (page, { t }) =>
    pickFile(page, t('payslip.start.pdf'), await printPayslipPdf(page, pages));
const submitLines = (textsByKey) => async (page, translator) => {
  await typeLines(page, translator, textsByKey);
  await tap(page, translator.t('payslip.review.compare'));
};

const waitForTable = waitForText('payslip.result.lines');
const compareLines = (textsByKey) => [submitLines(textsByKey), waitForTable];

const waitForReview = waitForText('payslip.review.title');
const compareSample = [
  pickPages([SAMPLE_PAYSLIP_ROWS]),
  waitForReview,
  tapKey('payslip.review.compare'),
  waitForTable,
];
const openPasswordPrompt = [pickCase('pdf', 'encrypted.pdf'), waitForText('payslip.read.passwordTitle')];

/** Holds the request for the recognizer's language data, so that reading stays in progress. */
const stallRecognition = (page) => page.context().route(/traineddata/, () => undefined);

export const scenes = [
  createScene('start', []),
  createScene('start-saved', [], { records: SAVED_RECORDS }),
  createScene('camera-denied', [waitForText('payslip.start.openSettings')], { camera: 'denied' }),
  createScene('camera', [tapKey('payslip.start.camera'), tapKey('payslip.camera.torchOn')]),
  createScene('camera-photo', [
    tapKey('payslip.start.camera'),
    tapKey('payslip.camera.shutter'),
    waitForText('payslip.camera.check'),
  ]),
  createScene('camera-unavailable', [tapKey('payslip.start.camera')], { camera: 'unavailable' }),
  createScene('progress', [
    stallRecognition,
    pickCase('library', 'label-list-photo.jpg'),
    waitForText('payslip.read.recognizing'),
  ]),
  createScene('password', openPasswordPrompt),
  createScene('password-incorrect', [
    ...openPasswordPrompt,
    (page, { t }) => fillField(page, t('payslip.read.password'), '000000'),
    tapKey('payslip.read.unlock'),
    waitForText('payslip.read.passwordIncorrect'),
  ]),
  createScene('choice', [
    pickPages([SAMPLE_PAYSLIP_ROWS, FEBRUARY_ROWS]),
    waitForText('payslip.read.chooseTitle'),
  ]),
  createScene('error-pages', [
    pickCase('pdf', 'six-pages.pdf'),
    waitForText('payslip.read.errors.tooManyPages.title'),
  ]),
  createScene('error-no-text', [
    pickCase('library', 'blank.jpg'),
    waitForText('payslip.read.errors.noText.title'),
  ]),
  createScene('review', [pickPages([SAMPLE_PAYSLIP_ROWS]), waitForReview]),
  createScene('review-uncertain', [
    pickPages([FEBRUARY_ROWS]),
    waitForReview,
    (page) => tap(page, 'Vardiya'),
  ]),
  createScene('review-invalid', [submitLines({ basePay: '65250', overtimeTotal: '6,3,0' })]),
  createScene('result-short', compareSample),
  createScene('result-alternatives', [...compareSample, tapKey('payslip.result.alternatives', { count: 1 })]),
  createScene('result-matches', compareLines({ grossTotal: '77350', incomeTax: '4383,96', net: '56102,56' })),
  createScene('result-adopt', compareLines({ cumulativeBaseEnd: '190000', net: '56102,56' })),
  createScene(
    'result-inconsistent',
    compareLines({ grossTotal: '77350', stampDuty: '160,98', net: '56202,56' }),
  ),
  createScene(
    'result-split',
    compareLines({
      basePay: '67950',
      overtimeTotal: '5400',
      grossTotal: '77350',
      otherDeductions: '5750',
      net: '55352,56',
    }),
  ),
  createScene('result-largest', compareLines({ grossTotal: '10000000', net: '-10000000' })),
  createScene('result-unexplained', compareLines({ net: '54868' })),
  createScene('saved', [(page, { formatMonth }) => tap(page, formatMonth('2027-03')), waitForTable], {
    records: SAVED_RECORDS,
  }),
];
