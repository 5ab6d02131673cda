import { t } from 'i18next';
import moment from 'moment';
import { type AnyObjectSchema, object, string } from 'yup';

import type { DependentDetailsRequest } from '@/api/generated';
import { getToday } from '@/utils/dates';
import { splitWords } from '@/utils/text';

export const MAX_DEPENDENT_COUNT = 6;
export const CHILD_AGE_LIMIT = 26;

export function getAge(birthDate: string): number {
  return moment.utc(getToday()).diff(moment.utc(birthDate), 'years');
}

function normalizeName(name: string): string {
  return splitWords(name).join(' ').toLowerCase();
}

export function createDependentSchema(others: readonly DependentDetailsRequest[]): AnyObjectSchema {
  return object({
    name: string()
      .trim()
      .required(t('insurance:form.nameRequired'))
      .test('unique', t('insurance:form.duplicate'), (name = '', { parent }) =>
        others.every(
          (other) =>
            other.birthDate !== parent.birthDate ||
            normalizeName(other.name) !== normalizeName(name),
        ),
      ),
    birthDate: string()
      .required(t('insurance:form.birthDateRequired'))
      .test(
        'childAge',
        t('insurance:form.childTooOld', { age: CHILD_AGE_LIMIT }),
        (birthDate, { parent }) =>
          !birthDate || parent.relation !== 'child' || getAge(birthDate) < CHILD_AGE_LIMIT,
      ),
  });
}
