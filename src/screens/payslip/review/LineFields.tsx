import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { useTranslator } from '../../../hooks/useTranslator';
import { describeLineKey } from '../../../locales/describePayslipCheck';
import { PAYSLIP_LINE_KEYS, type ParsedPayslip, type PayslipLineKey } from '../../../payslip/types';
import { LineField } from './LineField';
import type { ReviewForm } from './useReviewForm';

/** Hidden at first unless the payslip has them, since the cause can be found without them. */
const SECONDARY_KEYS: PayslipLineKey[] = [
  'absenceCut',
  'sgkBase',
  'taxBase',
  'taxBeforeExemption',
  'minWageTaxExemption',
];

export function LineFields({ payslip, review }: { payslip: ParsedPayslip; review: ReviewForm }): ReactNode {
  const translator = useTranslator();
  const [showsAllLines, setShowsAllLines] = useState(false);
  const visibleKeys = PAYSLIP_LINE_KEYS.filter(
    (key) =>
      showsAllLines ||
      !SECONDARY_KEYS.includes(key) ||
      key in payslip.lines ||
      review.mappings.some(({ lineKey }) => lineKey === key),
  );
  const getLabel = (key: PayslipLineKey): string =>
    describeLineKey(
      translator,
      key === 'sgkWorker' && payslip.isUnemploymentMerged ? 'contributionTotal' : key,
    );
  return (
    <>
      <ListCard>
        {visibleKeys.map((key) => (
          <LineField key={key} lineKey={key} label={getLabel(key)} review={review} />
        ))}
      </ListCard>
      {visibleKeys.length < PAYSLIP_LINE_KEYS.length && (
        <Button
          variant="plain"
          isCompact
          icon="add"
          label={translator.t('payslip.review.showAll')}
          onPress={() => setShowsAllLines(true)}
        />
      )}
    </>
  );
}
