import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/shared/DetailRow';
import { useListIncomingSpansQuery } from '@/store/surveyEndpoints';
import { SpanSummary } from './SpanSummary';

interface IncomingSpanRowsProps {
  pointId: string;
}

/** The spans to a point that were entered at their other ends. */
export const IncomingSpanRows: FC<IncomingSpanRowsProps> = ({ pointId }) => {
  const { t } = useTranslation();
  const { currentData: incomingSpans = [] } = useListIncomingSpansQuery(pointId);
  return incomingSpans.map((entry) => (
    <DetailRow key={entry.span.id} label={t('spans.span')} value={<SpanSummary {...entry} isIncoming />} />
  ));
};
