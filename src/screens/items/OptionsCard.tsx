import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components/FormFields';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslator } from '../../hooks/useTranslator';
import { MAX_LABEL_LENGTH } from '../../records/fieldSchemas';
import { SPACING } from '../../theme/tokens';
import { supportsMealExemption } from './itemDraft';
import type { ItemForm } from './useItemForm';

export function OptionsCard({ form }: { form: ItemForm }): ReactNode {
  const { draft, control, setValue } = form;
  const { t } = useTranslator();
  return (
    <ListCard>
      {draft.kind === 'earning' && (
        <SwitchRow
          icon="receipt"
          hue="orange"
          title={t('items.taxable.title')}
          subtitle={t(draft.taxable ? 'items.taxable.on' : 'items.taxable.off')}
          value={draft.taxable}
          onChange={(taxable) => setValue('taxable', taxable)}
        />
      )}
      {supportsMealExemption(draft) && (
        <SwitchRow
          icon="restaurant"
          hue="green"
          title={t('items.mealExemption.title')}
          subtitle={t('items.mealExemption.subtitle')}
          value={draft.hasMealExemption}
          onChange={(hasMealExemption) => setValue('hasMealExemption', hasMealExemption)}
        />
      )}
      <View style={styles.label}>
        <FormTextField
          control={control}
          name="label"
          variant="body"
          label={t('items.label')}
          placeholder={t('items.labelPlaceholder')}
          maxLength={MAX_LABEL_LENGTH}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.md },
});
