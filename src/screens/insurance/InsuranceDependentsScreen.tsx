import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DependentDetailsRequest, InsurancePlan } from '@/api/generated';
import { AddDependentButton } from '@/components/insurance/AddDependentButton';
import { CHILD_AGE_LIMIT, MAX_DEPENDENT_COUNT } from '@/components/insurance/dependentRules';
import { DependentRow, PolicyholderRow } from '@/components/insurance/InsuredRows';
import { Button } from '@/components/ui/Button';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Row } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatCents } from '@/utils/money';

export function InsuranceDependentsScreen({
  route,
}: StaticScreenProps<{ plan: InsurancePlan }>): ReactNode {
  const { t } = useTranslation('insurance');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [dependents, setDependents] = useState<DependentDetailsRequest[]>([]);
  const { plan } = route.params;
  const totalCents = plan.premiumCents + dependents.length * plan.dependentPremiumCents;
  return (
    <ScrollScreen
      header={t('dependents.title')}
      footer={
        <>
          <Row wrap gap="xs" justify="space-between">
            <Typography color="textSecondary">{plan.name}</Typography>
            <Typography variant="name">
              {t('monthlyPrice', { amount: formatCents(totalCents) })}
            </Typography>
          </Row>
          <Button
            label={t('dependents.continue')}
            onPress={() => navigation.navigate('InsuranceReview', { planId: plan.id, dependents })}
          />
        </>
      }
    >
      <Typography color="textSecondary">
        {t('dependents.introduction', { limit: MAX_DEPENDENT_COUNT, age: CHILD_AGE_LIMIT })}
      </Typography>
      <RowGroup>
        <PolicyholderRow />
        {dependents.map((dependent) => (
          <DependentRow
            key={dependent.birthDate + dependent.name}
            dependent={dependent}
            onRemove={() => setDependents(dependents.filter((other) => other !== dependent))}
          />
        ))}
      </RowGroup>
      <AddDependentButton
        dependents={dependents}
        priceNote={t('dependents.price', { amount: formatCents(plan.dependentPremiumCents) })}
        submitLabel={t('dependents.add')}
        onSubmit={(dependent) => setDependents([...dependents, dependent])}
      />
      {/* A purchase removes this screen while the review is on top of it. */}
      <DiscardPrompt hasUnsavedInput={isFocused && dependents.length > 0} />
    </ScrollScreen>
  );
}
