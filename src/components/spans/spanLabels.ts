import { i18n } from '@/i18n/i18n';
import { formatFieldValue } from '@/i18n/localizedFormats';
import { toLengthInput } from '@/services/spans/spanForm';
import type { LengthUnit } from '@/types/appSettings.types';
import type { Span } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';
import { abbreviatePointName } from '@/utils/abbreviatePointName';
import { formatDirection } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';

/** Returns "38 m · 44°". Only magnetic north is marked. */
export const formatSpanGeometry = (span: Span, units: LengthUnit): string => {
  const northSuffix = span.azimuthRef === 'magnetic' ? ` ${i18n.t('position.azimuthSuffix.magnetic')}` : '';
  return joinLabels([
    span.lengthM !== null && `${toLengthInput(span, units).text} ${units}`,
    span.azimuthDeg !== null && formatDirection(span.azimuthDeg) + northSuffix,
  ]);
};

/** Returns "Cables: Fibre, Copper · Clearance: 5 m", preceded for an incoming span by where it was entered. */
export const formatSpanDetails = (span: Span, fields: TemplateField[], isIncoming: boolean): string =>
  joinLabels([
    isIncoming && i18n.t('spans.enteredAt', { name: abbreviatePointName(span.targetLabel) }),
    ...fields.map((field) => {
      const value = span.templateValues[field.id];
      return (
        value !== undefined && i18n.t('spans.answer', { label: field.label, value: formatFieldValue(field, value) })
      );
    }),
  ]);
