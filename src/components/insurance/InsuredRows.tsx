import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DependentDetailsRequest } from '@/api/generated';
import { useSession } from '@/api/session.api';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';

import { getAge } from './dependentRules';

export function PolicyholderRow(): ReactNode {
  const { t } = useTranslation('insurance');
  const name = useSession().data?.user.fullName ?? t('dependents.you');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('dependents.policyholder')}
    />
  );
}

interface DependentRowProps {
  dependent: DependentDetailsRequest;
  /** Replaces the relation and age. */
  note?: string;
  onRemove: () => void;
}

export function DependentRow({ dependent, note, onRemove }: DependentRowProps): ReactNode {
  const { t } = useTranslation('insurance');
  const { name, relation, birthDate } = dependent;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        note ??
        `${t(`relations.${relation}`)} · ${t('dependents.age', { count: getAge(birthDate) })}`
      }
      trailing={
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('remove.open', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}
