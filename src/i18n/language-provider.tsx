import { getLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { useServices } from '@/services/context';

import { type Language, LANGUAGES } from './language';
import { type Translator, translators } from './translator';

const STORAGE_KEY = 'dirhami.language';

const TranslatorContext = createContext<Translator>(translators.en);
const SetLanguageContext = createContext<((language: Language) => Promise<void>) | null>(null);

/** Renders `children` once the language is known: the stored choice, or else the device's. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [language, setLanguage] = useState<Language | null>(null);

  useEffect(() => {
    void keyValueStorage.multiGet([STORAGE_KEY]).then(([entry]) => {
      const languageCode = entry?.[1] ?? getLocales()[0].languageCode;
      setLanguage(LANGUAGES.find((candidate) => candidate === languageCode) ?? 'en');
    });
  }, [keyValueStorage]);

  async function saveLanguage(chosenLanguage: Language): Promise<void> {
    setLanguage(chosenLanguage);
    await keyValueStorage.multiSet([[STORAGE_KEY, chosenLanguage]]);
  }

  if (!language) return null;
  return (
    <SetLanguageContext value={saveLanguage}>
      <TranslatorContext value={translators[language]}>{children}</TranslatorContext>
    </SetLanguageContext>
  );
}

export function useTranslation(): Translator {
  return use(TranslatorContext);
}

export function useSetLanguage(): (language: Language) => Promise<void> {
  const saveLanguage = use(SetLanguageContext);
  if (!saveLanguage) throw new Error('useSetLanguage was called outside LanguageProvider');
  return saveLanguage;
}
