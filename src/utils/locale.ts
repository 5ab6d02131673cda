import { getCalendars, getLocales } from 'expo-localization';

export function getLocaleTag(): string {
  return getLocales()[0].languageTag;
}

export function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function getGroupSeparator(): string | undefined {
  return getLocales()[0].digitGroupingSeparator ?? undefined;
}

export function getDeviceCountry(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
