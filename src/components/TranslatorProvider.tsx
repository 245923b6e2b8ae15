import { type ReactNode, useMemo } from 'react';

import { useServices } from '../hooks/useServices';
import { TranslatorContext } from '../hooks/useTranslator';
import { createTranslator } from '../locales/translator';
import { useAppSelector } from '../store/hooks';

export function TranslatorProvider({ children }: { children: ReactNode }): ReactNode {
  const deviceLanguage = useServices().display.useLanguage();
  const preference = useAppSelector((state) => state.preferences.language);
  const language = preference === 'system' ? deviceLanguage : preference;
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
