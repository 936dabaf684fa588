// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {resources, type Language} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export function resolveLanguage(preference: Language | 'system'): Language {
  if (preference !== 'system') {
    return preference;
  }
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('pl')
    ? 'pl'
    : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
