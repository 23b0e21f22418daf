// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'en' | 'ja';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, ja },
    initAsync: false,
    // Users' text is shown as it is: React Native renders no markup, and `$t(…)` in a value is not expanded.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
