import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import activity from './en/activity.json';
import autoWithdrawal from './en/autoWithdrawal.json';
import cards from './en/cards.json';
import common from './en/common.json';
import documents from './en/documents.json';
import expenses from './en/expenses.json';
import insurance from './en/insurance.json';
import notifications from './en/notifications.json';
import privacy from './en/privacy.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import timeOff from './en/timeOff.json';
import withdrawals from './en/withdrawals.json';
import work from './en/work.json';

const en = {
  activity,
  autoWithdrawal,
  cards,
  common,
  documents,
  expenses,
  insurance,
  notifications,
  privacy,
  settings,
  signIn,
  timeOff,
  withdrawals,
  work,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Hermes has no Intl.PluralRules. i18next then uses "one" and "other", which is right for English.
void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  interpolation: { escapeValue: false },
});
