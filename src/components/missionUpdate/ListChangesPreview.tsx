import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportNotice } from '@/components/routeImport/ImportNotice';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { hasListChanges, isChanged, isKeptWhenRemoved, isMoved } from '@/services/missionUpdate/planMissionUpdate';
import { useAppSettings } from '@/store/storeHooks';
import type { MissionUpdatePlan, ValueChange } from '@/types/missionUpdate.types';
import { ChangeGroupCard } from './ChangeGroupCard';

interface ListChangesPreviewProps {
  plan: MissionUpdatePlan;
}

export const ListChangesPreview: FC<ListChangesPreviewProps> = ({ plan }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const { revisions, addedPoints, removedPoints, ambiguousKeys, isReordered } = plan;
  const movedPoints = revisions.filter(isMoved);
  const changedPoints = revisions.filter(isChanged);
  const unchangedCount = revisions.length - new Set([...movedPoints, ...changedPoints]).size;
  const labels = t('missionUpdate.labels', { returnObjects: true });

  const formatValueChange = ({ header, previousValue, nextValue }: ValueChange): string =>
    `${header ?? labels.name} · ${previousValue || labels.blank} → ${nextValue || labels.blank}`;

  if (!hasListChanges(plan) && ambiguousKeys.length === 0) {
    return <ImportNotice kind="information" message={t('missionUpdate.upToDate')} />;
  }
  return (
    <Section title={t('missionUpdate.changes')} aside={t('missionUpdate.unchanged', { count: unchangedCount })}>
      <ChangeGroupCard
        icon="add-location-alt"
        title={t('missionUpdate.added', { count: addedPoints.length })}
        items={addedPoints}
      />
      <ChangeGroupCard
        icon="open-with"
        title={t('missionUpdate.moved', { count: movedPoints.length })}
        items={movedPoints.map(({ storedPoint, movedDistanceM }) => ({
          name: storedPoint.name,
          summary: formatTravelDistance(movedDistanceM ?? 0, units),
        }))}
      />
      <ChangeGroupCard
        icon="edit"
        title={t('missionUpdate.changed', { count: changedPoints.length })}
        items={changedPoints.map(({ storedPoint, valueChanges }) => ({
          name: storedPoint.name,
          details: [
            ...(storedPoint.isRemovedFromList ? [labels.listedAgain] : []),
            ...valueChanges.map(formatValueChange),
          ],
        }))}
      />
      <ChangeGroupCard
        icon="wrong-location"
        title={t('missionUpdate.removed', { count: removedPoints.length })}
        explanation={t('missionUpdate.removedExplanation')}
        items={removedPoints.map((point) => ({
          name: point.name,
          summary: isKeptWhenRemoved(point) ? labels.kept : undefined,
        }))}
      />
      <ChangeGroupCard
        icon="help-outline"
        title={t('missionUpdate.ambiguous', { count: ambiguousKeys.length })}
        explanation={t('missionUpdate.ambiguousExplanation')}
        items={ambiguousKeys.map(({ key, listedPoints }) => ({
          name: key,
          details: [t('missionUpdate.unmatchedRows', { count: listedPoints.length })],
        }))}
      />
      {isReordered && (
        <AppText variant="caption" color="caption">
          {t('missionUpdate.reordered')}
        </AppText>
      )}
    </Section>
  );
};
