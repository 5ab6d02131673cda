import { useNavigation } from '@react-navigation/native';

import type { Withdrawal } from '@/api/generated';

/** Returns a function that replaces the steps of the flow, so that Back cannot return to them. */
export function useShowResult(): (withdrawal: Withdrawal) => void {
  const navigation = useNavigation();
  return (withdrawal) =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'WithdrawResult', params: { withdrawal } }],
    });
}
