import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOff } from '@/api/generated';
import { useCancelTimeOff, useTimeOff } from '@/api/timeOff.api';
import { formatDateRange } from '@/components/timeOff/timeOffAppearance';
import { TimeOffSummary } from '@/components/timeOff/TimeOffSummary';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { showToast } from '@/store/toast.store';

const SKELETON = (
  <Stack align="center">
    <SkeletonBlock width={56} height={56} radius="pill" />
    <SkeletonBlock width="40%" height={72} />
    <SkeletonBlock height={120} />
    <SkeletonBlock height={160} />
  </Stack>
);

export function TimeOffDetailScreen({
  route,
}: StaticScreenProps<{ timeOffId: string }>): ReactNode {
  const { t } = useTranslation('timeOff');
  const query = useTimeOff(route.params.timeOffId);
  return (
    <ScrollScreen
      header={t('detail.title')}
      queries={[query]}
      footer={query.data?.status === 'pending' && <CancelButton timeOff={query.data} />}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(timeOff) => <TimeOffSummary timeOff={timeOff} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function CancelButton({ timeOff }: { timeOff: TimeOff }): ReactNode {
  const { t } = useTranslation('timeOff');
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelTimeOff(() => showToast(t('cancel.done')));
  return (
    <>
      <Button variant="danger" label={t('cancel.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('cancel.title')}
        message={t('cancel.message', { dates: formatDateRange(timeOff) })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        mutation={cancellation}
        onConfirm={() => cancellation.mutate(timeOff.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
