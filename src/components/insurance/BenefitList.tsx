import type { ReactNode } from 'react';

import type { InsurancePlan } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

export function BenefitList({ plan }: { plan: InsurancePlan }): ReactNode {
  return (
    <Stack gap="xs">
      {plan.coverage.split('\n').map((benefit, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="checkmark" color="progressFill" />
          <Typography>{benefit}</Typography>
        </Row>
      ))}
    </Stack>
  );
}
