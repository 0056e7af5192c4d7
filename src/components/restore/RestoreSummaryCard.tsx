import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { describeRowCounts, describeTrashedPhotos, hasRequiredChanges } from '@/services/restore/restoreMessages';
import type { RestorePlan } from '@/types/restore.types';

interface RestoreSummaryCardProps {
  plan: RestorePlan;
}

export const RestoreSummaryCard: FC<RestoreSummaryCardProps> = ({ plan }) => {
  const { t } = useTranslation();
  const conflictCount = plan.conflicts.length;
  const sections = [
    { title: t('restore.added'), content: describeRowCounts(plan.addedCounts) },
    { title: t('restore.updated'), content: describeRowCounts(plan.updatedCounts) },
    { title: t('restore.repaired'), content: describeRowCounts({ photos: plan.repairCount }) },
    {
      title: t('restore.conflicts.summaryTitle'),
      content: conflictCount > 0 && t('restore.conflicts.summary', { count: conflictCount }),
    },
  ].filter(({ content }) => content);
  const trashText = describeTrashedPhotos(plan);

  return (
    <Card>
      {!hasRequiredChanges(plan) && <AppText>{t('restore.noRequiredChanges')}</AppText>}
      {sections.map(({ title, content }) => (
        <Section key={title} title={title}>
          <AppText color="caption">{content}</AppText>
        </Section>
      ))}
      {trashText !== '' && <AppText variant="caption">{trashText}</AppText>}
    </Card>
  );
};
