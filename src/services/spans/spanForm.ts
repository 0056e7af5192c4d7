import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { formatDecimal } from '@/i18n/localizedFormats';
import {
  createTemplateInputsSchema,
  formatTemplateInputs,
  parseDecimal,
  parseTemplateInputs,
} from '@/services/templates/templateValues';
import type { AppSettings, LengthUnit } from '@/types/appSettings.types';
import type { AzimuthReference, Coordinates } from '@/types/geo.types';
import type { OutgoingSpan, SpanPoint } from '@/types/span.types';
import type { Span } from '@/types/survey.types';
import type { TemplateField, TemplateInputs } from '@/types/template.types';
import { METRES_PER_FOOT } from '@/utils/geoFormatting';
import { recomputeSpan } from './resolveSpan';

export const MAX_SPAN_LENGTH = 9999;

const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, ft: METRES_PER_FOOT };

/** A length in the user's unit, or an azimuth. Any edit makes it measured, even one that gives the same text. */
export interface SpanValueInput {
  text: string;
  isMeasured: boolean;
}

export interface SpanFormValues {
  targetLabel: string;
  distance: SpanValueInput;
  azimuth: SpanValueInput;
  azimuthRef: AzimuthReference;
  templateInputs: TemplateInputs;
}

export interface SpanFormContext extends OutgoingSpan {
  origin: Coordinates | null;
  fields: TemplateField[];
  settings: Pick<AppSettings, 'units' | 'azimuthRef'>;
}

/** A null `target` gives a blank span to something unlisted. */
export const createSpan = (origin: Coordinates | null, target: SpanPoint | null): Span => {
  const blankSpan: Span = {
    id: createUuid(),
    targetPointId: target?.id ?? null,
    targetLabel: '',
    lengthM: null,
    isLengthMeasured: false,
    azimuthDeg: null,
    azimuthRef: null,
    isAzimuthMeasured: false,
    templateValues: {},
  };
  return recomputeSpan(blankSpan, origin, target);
};

/** A computed value has no decimals, since the positions that it comes from are only accurate to metres. */
const toValueInput = (value: number | null, isMeasured: boolean): SpanValueInput => ({
  text: value === null ? '' : formatDecimal(Number(value.toFixed(isMeasured ? 2 : 0))),
  isMeasured,
});

export const toLengthInput = ({ lengthM, isLengthMeasured }: Span, units: LengthUnit): SpanValueInput =>
  toValueInput(lengthM === null ? null : lengthM / METRES_PER_UNIT[units], isLengthMeasured);

export const toSpanFormValues = ({ span, fields, settings }: SpanFormContext): SpanFormValues => ({
  targetLabel: span.targetLabel,
  distance: toLengthInput(span, settings.units),
  azimuth: toValueInput(span.azimuthDeg, span.isAzimuthMeasured),
  azimuthRef: span.azimuthRef ?? settings.azimuthRef,
  templateInputs: formatTemplateInputs(fields, span.templateValues),
});

const createValueSchema = (isValid: (value: number) => boolean): z.ZodType<SpanValueInput, SpanValueInput> =>
  z
    .object({ text: z.string().trim(), isMeasured: z.boolean() })
    .refine(({ text, isMeasured }) => text === '' || !isMeasured || isValid(parseDecimal(text) ?? NaN));

export const createSpanFormSchema = (fields: TemplateField[]): z.ZodType<SpanFormValues, SpanFormValues> =>
  z.object({
    targetLabel: z.string().trim().min(1),
    distance: createValueSchema((length) => length > 0 && length <= MAX_SPAN_LENGTH),
    azimuth: createValueSchema((azimuthDeg) => azimuthDeg >= 0 && azimuthDeg <= 360),
    azimuthRef: z.enum(['true', 'magnetic']),
    templateInputs: createTemplateInputsSchema(fields),
  });

const parseLength = (text: string, units: LengthUnit): Partial<Span> => {
  const length = parseDecimal(text);
  return { lengthM: length === null ? null : length * METRES_PER_UNIT[units], isLengthMeasured: length !== null };
};

const parseAzimuth = (text: string, azimuthRef: AzimuthReference): Partial<Span> => {
  const azimuthDeg = parseDecimal(text);
  return azimuthDeg === null
    ? { azimuthDeg, azimuthRef: null, isAzimuthMeasured: false }
    : { azimuthDeg: azimuthDeg % 360, azimuthRef, isAzimuthMeasured: true };
};

/** `values` must be valid. A cleared length or azimuth is computed again, if the span joins two points. */
export const applySpanForm = (
  { span, origin, target, fields, settings }: SpanFormContext,
  values: SpanFormValues,
): Span => {
  const editedSpan = {
    ...span,
    targetLabel: values.targetLabel,
    ...(values.distance.isMeasured && parseLength(values.distance.text, settings.units)),
    ...(values.azimuth.isMeasured && parseAzimuth(values.azimuth.text, values.azimuthRef)),
    templateValues: parseTemplateInputs(fields, values.templateInputs),
  };
  return recomputeSpan(editedSpan, origin, target);
};
