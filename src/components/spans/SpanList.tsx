import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { Touchable } from '@/components/shared/Touchable';
import { createSpan } from '@/services/spans/spanForm';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import { useAppSettings } from '@/store/storeHooks';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { OutgoingSpan } from '@/types/span.types';
import type { TemplateField } from '@/types/template.types';
import { formatSpanGeometry } from './spanLabels';
import { SpanModal } from './SpanModal';
import { SpanSummary } from './SpanSummary';

interface SpanListProps {
  view: SurveyFormView;
  fields: TemplateField[];
}

/** The spans of the survey form. One that was entered at its other end is edited there. */
export const SpanList: FC<SpanListProps> = ({ view, fields }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const [modalProps, setModalProps] = useState<{ initialEntry: OutgoingSpan | null } | null>(null);
  const { origin, incomingSpans, outgoingSpans } = view.context;
  const spanCount = incomingSpans.length + outgoingSpans.length;
  const isButtonInline = spanCount === 1;

  // A survey without a point has no neighbours to choose from.
  const handleAdd = (): void =>
    setModalProps({ initialEntry: origin ? null : { span: createSpan(null, null), target: null } });

  return (
    <Section title={t('spans.title')}>
      <View style={isButtonInline ? styles.row : styles.column}>
        {spanCount > 0 && (
          <View style={isButtonInline ? styles.fill : styles.column}>
            {incomingSpans.map((entry) => (
              <View key={entry.span.id} style={[styles.span, styles.incoming]}>
                <SpanSummary {...entry} isIncoming />
              </View>
            ))}
            {outgoingSpans.map((entry) => (
              <Touchable
                key={entry.span.id}
                label={t('spans.spanTo', { name: entry.span.targetLabel })}
                accessibilityHint={formatSpanGeometry(entry.span, units)}
                style={styles.span}
                onPress={() => setModalProps({ initialEntry: entry })}
              >
                <SpanSummary span={entry.span} fields={fields} />
              </Touchable>
            ))}
          </View>
        )}
        <Button
          variant="secondary"
          icon="add"
          label={t(isButtonInline ? 'spans.add' : 'spans.addSpan')}
          aria-label={t('spans.addSpan')}
          style={isButtonInline && styles.compact}
          onPress={handleAdd}
        />
      </View>
      {modalProps && <SpanModal {...modalProps} view={view} fields={fields} onClose={() => setModalProps(null)} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { gap: spacing.sm },
  span: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.navy,
  },
  incoming: { borderColor: palette.divider, backgroundColor: palette.divider },
  fill: { flex: 1 },
  compact: { gap: 0 },
});
