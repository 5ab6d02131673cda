import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/generated';
import { useSession } from '@/api/session.api';
import { useUnconfirmedWithdrawal } from '@/api/withdrawalAttempts.api';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Surface';
import { ConfirmEmailCard } from '@/components/work/ConfirmEmailCard';

/** Whatever needs the worker's attention. Usually it renders nothing. */
export function AccountNotices({ unsignedContracts }: Pick<Home, 'unsignedContracts'>): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const user = useSession().data?.user;
  const { data: unconfirmedWithdrawal } = useUnconfirmedWithdrawal();
  return (
    <>
      {user?.suspensionReason ? (
        <Notice
          tone="warning"
          title={t('home.suspended')}
          message={t('home.suspendedHelp', {
            reason: user.suspensionReason,
            email: user.supportEmail,
          })}
        />
      ) : null}
      {unconfirmedWithdrawal && (
        <ActionNotice
          icon="help-circle-outline"
          title={t('home.unconfirmedWithdrawal')}
          subtitle={t('home.unconfirmedWithdrawalHint')}
          onPress={() => navigation.navigate('Withdraw')}
        />
      )}
      {unsignedContracts.map(({ id, role, employerName }) => (
        <ActionNotice
          key={id}
          icon="create-outline"
          title={t('home.unsignedContract')}
          subtitle={`${role} · ${employerName}`}
          onPress={() => navigation.navigate('ContractDetail', { contractId: id })}
        />
      ))}
      {user?.deletionStatus === 'requested' && (
        <ActionNotice
          icon="trash-outline"
          title={t('home.deletionRequested')}
          subtitle={t('home.deletionRequestedHint')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      )}
      <ConfirmEmailCard />
    </>
  );
}

function ActionNotice(rowProps: ListRowProps): ReactNode {
  return (
    <RowGroup>
      <ListRow {...rowProps} iconTone="warning" hasChevron />
    </RowGroup>
  );
}
