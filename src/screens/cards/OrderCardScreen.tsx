import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderCard } from '@/api/cards.api';
import { useSession } from '@/api/session.api';
import { CardAddressForm } from '@/components/cards/CardAddressForm';
import { createEmptyAddress } from '@/components/forms/AddressFields';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ResultScreen } from '@/components/ui/ResultScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function OrderCardScreen(): ReactNode {
  const { t } = useTranslation('cards');
  const session = useSession();
  const orderCard = useOrderCard();
  const user = session.data?.user;

  if (orderCard.isSuccess) {
    return <ResultScreen title={t('order.doneTitle')} message={t('order.doneMessage')} />;
  }
  if (!user) {
    return (
      <ScrollScreen header={t('order.title')}>
        <QueryStatus query={session} />
      </ScrollScreen>
    );
  }
  return (
    <CardAddressForm
      title={t('order.title')}
      message={t('order.message', { name: user.fullName })}
      submitLabel={t('order.submit')}
      initialAddress={createEmptyAddress(user.country)}
      onSubmit={orderCard.mutateAsync}
    />
  );
}
