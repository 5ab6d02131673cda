import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Contract } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';

import { ContractStatusChip } from './ContractStatusChip';
import { describeContract } from './contractText';

export function ContractRow({ contract }: { contract: Contract }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar kind="company" name={contract.employerName} />}
      title={contract.role}
      subtitle={describeContract(contract)}
      trailing={<ContractStatusChip contract={contract} />}
      onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
    />
  );
}
