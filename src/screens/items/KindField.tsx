import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslator } from '../../hooks/useTranslator';
import { ITEM_KINDS, type ItemKind } from '../../payroll/types';
import { DEFAULT_CATEGORIES } from './itemDraft';
import type { ItemForm } from './useItemForm';

/** Switches a new item between an earning and a deduction, and keeps what was typed. */
export function KindField({ form: { draft, setValue } }: { form: ItemForm }): ReactNode {
  const { t } = useTranslator();

  function changeKind(kind: ItemKind): void {
    if (kind !== draft.kind) {
      setValue('kind', kind);
      setValue('category', DEFAULT_CATEGORIES[kind]);
    }
  }

  return (
    <SegmentedControl
      label={t('items.kind')}
      options={ITEM_KINDS.map((value) => ({ value, label: t(`items.kinds.${value}`) }))}
      value={draft.kind}
      onChange={changeKind}
    />
  );
}
