import { createContext, use } from 'react';

import type { Translator } from '../locales/translator';

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (translator === null) {
    throw new Error('useTranslator requires a TranslatorContext provider');
  }
  return translator;
}
