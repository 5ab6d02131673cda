import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/generated';
import { useCountries, useCurrencies } from '@/api/reference.api';
import { useSession } from '@/api/session.api';
import { OutboxFormHeader } from '@/components/outbox/OutboxFormHeader';
import { SignedContractGate } from '@/components/outbox/SignedContractGate';
import { useOutboxItems } from '@/store/outbox.store';
import { USD } from '@/utils/money';

import { ExpenseForm } from './ExpenseForm';
import { createEmptyValues, toFormValues } from './expenseFormValues';

/** `itemId` edits an outbox item, and `expense` a rejected expense. Without both, it is new. */
type Params = { itemId?: string; expense?: Expense } | undefined;

export function ExpenseFormScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { itemId, expense } = route.params ?? {};
  const { t } = useTranslation('expenses');
  const currenciesQuery = useCurrencies();
  const countriesQuery = useCountries();
  const sessionQuery = useSession();
  const expenseItems = useOutboxItems().filter((item) => item.kind === 'expense');
  // Sending removes the item from the outbox while the form is still mounted.
  const [item] = useState(() => expenseItems.find(({ id }) => id === itemId));

  const title = t(item || expense ? 'form.editTitle' : 'form.newTitle');
  const country = countriesQuery.data?.find(({ code }) => code === sessionQuery.data?.user.country);
  const editedValues = item?.values ?? (expense && toFormValues(expense));

  return (
    <SignedContractGate
      header={<OutboxFormHeader title={title} />}
      queries={[currenciesQuery, countriesQuery, sessionQuery]}
    >
      {(contracts) => (
        <ExpenseForm
          title={title}
          item={item}
          expenseId={item?.expenseId ?? expense?.id}
          contracts={contracts}
          currencies={currenciesQuery.data ?? []}
          initialValues={
            editedValues ?? createEmptyValues(contracts[0].id, country?.currency ?? USD.code)
          }
        />
      )}
    </SignedContractGate>
  );
}
