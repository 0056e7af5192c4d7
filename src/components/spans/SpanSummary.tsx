import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import type { Span } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';
import { formatSpanDetails, formatSpanGeometry } from './spanLabels';

interface SpanSummaryProps {
  span: Span;
  fields: TemplateField[];
  isIncoming?: boolean;
}

/** A span's target, length, azimuth and answers. It fills the row that contains it. */
export const SpanSummary: FC<SpanSummaryProps> = ({ span, fields, isIncoming = false }) => {
  const { units } = useAppSettings();
  const details = formatSpanDetails(span, fields, isIncoming);
  return (
    <View style={styles.fill}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.name}>
          {span.targetLabel}
        </AppText>
        <AppText variant="caption">{formatSpanGeometry(span, units)}</AppText>
      </View>
      {details !== '' && (
        <AppText variant="caption" color="caption">
          {details}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
