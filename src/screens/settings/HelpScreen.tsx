import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { User } from '@/api/generated';
import { useSession } from '@/api/session.api';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme/metrics';

const TOPICS = ['pay', 'withdrawal', 'card', 'phone', 'employer'] as const;

function getAppVersion(): string {
  const version = Constants.expoConfig?.version ?? '';
  return nativeBuildVersion ? `${version} (${nativeBuildVersion})` : version;
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'help' });
  const session = useSession();
  const user = session.data?.user;

  function composeEmail({ id, supportEmail }: User): void {
    const body = encodeURIComponent(t('emailBody', { id, version: getAppVersion() }));
    Linking.openURL(`mailto:${supportEmail}?body=${body}`).catch(() =>
      showToast(t('noMailApp', { supportEmail }), 'danger'),
    );
  }

  const footer = user && (
    <Button icon="mail-outline" label={t('contact')} onPress={() => composeEmail(user)} />
  );
  return (
    <ScrollScreen header={t('title')} footer={footer}>
      <SectionHeader title={t('questions')} />
      <RowGroup>
        {TOPICS.map((topic) => (
          <QuestionRow key={topic} topic={topic} />
        ))}
      </RowGroup>
      <SectionHeader title={t('support')} />
      <QueryContent query={session}>
        {({ user: { supportEmail } }) => (
          <RowGroup>
            <DetailRow label={t('email')} value={supportEmail} />
            <DetailRow label={t('version')} value={getAppVersion()} />
          </RowGroup>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function QuestionRow({ topic }: { topic: (typeof TOPICS)[number] }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'help.topics' });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row justify="space-between" style={styles.question}>
          <Typography variant="bodyStrong">{t(`${topic}.question`)}</Typography>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Typography color="textSecondary" style={styles.answer}>
          {t(`${topic}.answer`)}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.lg },
  answer: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
