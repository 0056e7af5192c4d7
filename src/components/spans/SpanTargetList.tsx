import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { MessageView } from '@/components/shared/MessageView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { createSpan } from '@/services/spans/spanForm';
import { useAppSettings } from '@/store/storeHooks';
import { useListSpanCandidatesQuery } from '@/store/surveyEndpoints';
import { spacing } from '@/theme/dimensions';
import type { SpanPoint } from '@/types/span.types';
import { joinLabels } from '@/utils/photoLabels';
import { formatSpanGeometry } from './spanLabels';

interface SpanTargetListProps {
  origin: SpanPoint;
  /** The points that already share a span with `origin`. */
  linkedPointIds: string[];
  onSelect: (target: SpanPoint | null) => void;
}

export const SpanTargetList: FC<SpanTargetListProps> = ({ origin, linkedPointIds, onSelect }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const query = useListSpanCandidatesQuery(origin);

  const renderCard = (point: SpanPoint): ReactNode => {
    const isLinked = linkedPointIds.includes(point.id);
    return (
      <NavigationCard
        key={point.id}
        icon={isLinked ? 'check' : 'flag'}
        trailingIcon={isLinked ? null : undefined}
        label={point.name}
        caption={joinLabels([
          formatSpanGeometry(createSpan(origin, point), units),
          isLinked && t('spans.alreadyEntered'),
        ])}
        disabled={isLinked}
        onPress={() => onSelect(point)}
      />
    );
  };

  return (
    <>
      <QueryView query={query}>
        {(points) =>
          points.length > 0 ? (
            <ScrollContent>{points.map(renderCard)}</ScrollContent>
          ) : (
            <MessageView icon="flag" title={t('spans.noOtherPoint')} />
          )
        }
      </QueryView>
      <FooterBar style={styles.footer}>
        <Button variant="secondary" icon="house" label={t('spans.unlistedTarget')} onPress={() => onSelect(null)} />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
