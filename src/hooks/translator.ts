import { createContext, use } from 'react';
import type { Translator } from '../i18n/translator';

/** Separate from the store, so that plain controls can show text without depending on it. */
export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('useTranslator was called outside TranslatorContext');
  return translator;
}
