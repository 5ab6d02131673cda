import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getContractDocumentSource, useContract } from '@/api/contracts.api';
import type { Contract } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Stack } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { ContractContent } from '@/components/work/ContractContent';
import { ContractStatusChip } from '@/components/work/ContractStatusChip';
import { ContractTerms } from '@/components/work/ContractTerms';
import { DeclineSheet } from '@/components/work/DeclineSheet';
import { SignatureCard } from '@/components/work/SignatureCard';

export function ContractDetailScreen({
  route,
}: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { t } = useTranslation('work');
  const query = useContract(route.params.contractId);
  return (
    <ScrollScreen
      header={t('detail.title')}
      queries={[query]}
      footer={query.data?.status === 'pending_signature' && <OfferActions contract={query.data} />}
    >
      <ContractContent query={query}>
        {(contract) => <ContractDetail contract={contract} />}
      </ContractContent>
    </ScrollScreen>
  );
}

function ContractDetail({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const { id, role, employerName, status, declinedAt, terminationNote } = contract;
  return (
    <>
      <Stack gap="sm" align="center">
        <Avatar kind="company" name={employerName} size={64} />
        <Stack gap="none">
          <Typography role="heading" variant="name" align="center">
            {role}
          </Typography>
          <Typography color="textSecondary" align="center">
            {employerName}
          </Typography>
        </Stack>
        <ContractStatusChip contract={contract} />
      </Stack>
      {status === 'pending_signature' && <Notice tone="info" message={t('detail.unsigned')} />}
      {terminationNote ? (
        <Notice
          title={t(declinedAt ? 'detail.yourNote' : 'detail.employerNote')}
          message={terminationNote}
        />
      ) : null}
      <RowGroup>
        <ListRow
          hasChevron
          icon="document-text-outline"
          title={t('detail.document')}
          subtitle={t('detail.documentHint')}
          onPress={() =>
            navigation.navigate('Pdf', {
              title: t('detail.document'),
              source: getContractDocumentSource(contract),
            })
          }
        />
        <ListRow
          hasChevron
          icon="cash-outline"
          title={t('pay.title')}
          subtitle={t('detail.payHint')}
          onPress={() => navigation.navigate('PayDetails', { contractId: id })}
        />
      </RowGroup>
      <ContractTerms contract={contract} />
      <SignatureCard contract={contract} />
    </>
  );
}

function OfferActions({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <>
      <Button
        label={t('sign.title')}
        onPress={() => navigation.navigate('SignContract', { contractId: contract.id })}
      />
      <LinkButton color="danger" label={t('decline.open')} onPress={() => setIsDeclining(true)} />
      <DeclineSheet
        contract={contract}
        isVisible={isDeclining}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}
