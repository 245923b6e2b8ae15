import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormTextField } from '../../components/FormFields';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslator } from '../../hooks/useTranslator';
import { AMOUNT_TYPES, DEDUCTION_CATEGORIES, EARNING_CATEGORIES } from '../../payroll/types';
import { CATEGORY_ICONS } from '../../theme/payrollAppearance';
import { createStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { supportsDailyRate } from './itemDraft';
import type { ItemForm } from './useItemForm';

const CATEGORIES = { earning: EARNING_CATEGORIES, deduction: DEDUCTION_CATEGORIES };

/** The category and the amount, which are all that a typical item needs. */
export function AmountCard({ form }: { form: ItemForm }): ReactNode {
  const { draft, control, setValue } = form;
  const { t, formatCategory } = useTranslator();
  const styles = useStyles();
  const { kind } = draft;
  const hasRateChoice = supportsDailyRate(draft.category);
  return (
    <Card>
      <ChoiceChips
        label={t('items.category')}
        options={CATEGORIES[kind].map((category) => ({
          value: category,
          label: formatCategory({ kind, category }),
          icon: CATEGORY_ICONS[category],
        }))}
        value={draft.category}
        onChange={(category) => setValue('category', category)}
      />
      <FormTextField
        control={control}
        name="amount"
        format="amount"
        variant="title"
        label={t(hasRateChoice && draft.isDailyRate ? 'items.dailyAmount' : 'items.amount')}
      />
      {kind === 'earning' && (
        <View style={styles.choices}>
          <View style={styles.choice}>
            <SegmentedControl
              label={t('items.amountType')}
              options={AMOUNT_TYPES.map((value) => ({ value, label: t(`payroll.amountTypes.${value}`) }))}
              value={draft.amountType}
              onChange={(amountType) => setValue('amountType', amountType)}
            />
          </View>
          {hasRateChoice && (
            <View style={styles.choice}>
              <SegmentedControl
                label={t('items.rate.label')}
                options={[
                  { value: false, label: t('items.rate.monthly') },
                  { value: true, label: t('items.rate.daily') },
                ]}
                value={draft.isDailyRate}
                onChange={(isDailyRate) => setValue('isDailyRate', isDailyRate)}
              />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : 140 },
}));
