import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMissingItem } from '@/components/points/pointLabels';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { IconCaption } from '@/components/shared/IconCaption';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import { IncomingSpanRows } from '@/components/spans/IncomingSpanRows';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSurveyActions } from '@/hooks/missions/useSurveyActions';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { needsVisit } from '@/services/missions/pointFilters';
import { palette } from '@/theme/palette';
import type { PointDetail } from '@/types/pointDetail.types';
import { ComparisonSection } from './ComparisonSection';
import { HistoryRow } from './HistoryRow';
import { PositionSection } from './PositionSection';
import { SurveySection } from './SurveySection';
import { VisitSummary } from './VisitSummary';

interface PointSectionsProps {
  detail: PointDetail;
}

export const PointSections: FC<PointSectionsProps> = ({ detail }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { enterValues } = useSurveyActions();
  const { point, missionTemplate, latestVisit, currentRecords, history, comparison } = detail;
  const attributes = Object.entries(point.importedAttributes);
  return (
    <ScrollContent>
      <VisitSummary
        visit={point.visited || needsVisit(point) ? { outcome: point.visitOutcome, comment: point.visitComment } : null}
        createdAt={point.visitedAt}
        surveyorName={latestVisit?.surveyorName}
        defectCount={point.defectCount}
      />
      {point.isRemovedFromList && (
        <IconCaption icon="playlist-remove" color={palette.caption} text={t('missions.removedFromList')} />
      )}
      {listMissingItems(point).map((item) => (
        <IconCaption key={item.kind} icon="rule" color={palette.error} text={describeMissingItem(item, t)} />
      ))}
      {currentRecords.map((record) => (
        <SurveySection
          key={record.survey.id}
          record={record}
          hasTitle={
            currentRecords.length > 1 || record.survey.hasProblem || record.survey.templateId !== missionTemplate?.id
          }
          isEditable={!record.survey.hasProblem}
        />
      ))}
      {!currentRecords.some(({ survey, template }) => survey.isCurrent && template?.spanFields) && (
        <IncomingSpanRows pointId={point.id} />
      )}
      {missionTemplate && point.isSurveyMissing && (
        <Button
          variant="secondary"
          icon="edit"
          label={t('point.enterValues')}
          onPress={() => runAction(() => enterValues(point.id, missionTemplate))}
        />
      )}
      {comparison && <ComparisonSection comparison={comparison} />}
      {history.length > 0 && (
        <Section title={t('point.historySection')}>
          {history.map((entry) => (
            <HistoryRow key={entry.id} pointId={point.id} entry={entry} />
          ))}
        </Section>
      )}
      {attributes.length > 0 && (
        <Section title={t('point.attributesSection')}>
          {attributes.map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </Section>
      )}
      <PositionSection point={point} />
    </ScrollContent>
  );
};
