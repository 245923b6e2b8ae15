import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { useTranslator } from '../../hooks/useTranslator';

interface SourcedListProps {
  title: string;
  hint?: string;
  source: string;
  children: ReactNode;
}

/** A titled list of statutory figures, with their source below it. */
export function SourcedList({ title, hint, source, children }: SourcedListProps): ReactNode {
  const citation = useTranslator().t('reference.source', { source });
  return (
    <Section title={title} footnote={hint === undefined ? citation : `${hint}\n${citation}`}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
