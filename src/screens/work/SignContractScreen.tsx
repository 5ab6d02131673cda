import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getContractDocumentSource, useContract, useSignContract } from '@/api/contracts.api';
import { PdfReader } from '@/components/pdf/PdfReader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ResultView } from '@/components/ui/ResultView';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ContractContent } from '@/components/work/ContractContent';
import { SignSheet } from '@/components/work/SignSheet';

export function SignContractScreen({
  route,
}: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { t } = useTranslation(['work', 'common']);
  const navigation = useNavigation();
  const query = useContract(route.params.contractId);
  const signContract = useSignContract(route.params.contractId);
  const contract = query.data;
  const [firstRevision] = useState(contract?.revision);
  // The sheet belongs to one revision, so a change by the employer closes it.
  const [revisionToSign, setRevisionToSign] = useState<number>();

  if (contract?.status === 'pending_signature') {
    return (
      <PdfReader
        key={contract.revision}
        title={t('sign.title')}
        source={getContractDocumentSource(contract)}
        footer={
          <>
            {contract.revision !== firstRevision && (
              <Notice
                tone="warning"
                message={t('sign.changed', { employerName: contract.employerName })}
              />
            )}
            <Button label={t('sign.open')} onPress={() => setRevisionToSign(contract.revision)} />
            <SignSheet
              contract={contract}
              isVisible={revisionToSign === contract.revision}
              onSign={signContract.mutateAsync}
              onClose={() => setRevisionToSign(undefined)}
            />
          </>
        }
      />
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('detail.title')} leading="none" />}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <ContractContent query={query}>
        {({ signedAt, employerName }) =>
          signedAt ? (
            <ResultView
              title={t('sign.doneTitle')}
              message={t('sign.doneMessage', { employerName })}
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={t('sign.closedTitle')}
              message={t('sign.closedMessage', { employerName })}
            />
          )
        }
      </ContractContent>
    </ScrollScreen>
  );
}
