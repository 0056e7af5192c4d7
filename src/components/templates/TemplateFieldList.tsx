import { useEffect, useEffectEvent, useRef, type FC } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import type { SurveyFormValues } from '@/types/survey.types';
import type { ListedValues, TemplateField, TemplateValues } from '@/types/template.types';
import { TemplateFieldInput } from './TemplateFieldInput';

interface TemplateFieldListProps {
  fields: TemplateField[];
  listedValues?: ListedValues;
  previousValues?: TemplateValues;
  /** `offsetY` is relative to the content of the parent scroll view. */
  onScrollRequest: (offsetY: number) => void;
}

/** The template's inputs in the form of a survey or a span. A blocked Save scrolls to the first invalid one. */
export const TemplateFieldList: FC<TemplateFieldListProps> = ({
  fields,
  listedValues,
  previousValues,
  onScrollRequest,
}) => {
  const { errors, submitCount } = useFormState<SurveyFormValues>();
  const offsetsByFieldId = useRef(new Map<string, number>());

  const scrollToFirstError = useEffectEvent(() => {
    const invalidField = fields.find(({ id }) => errors.templateInputs?.[id]);
    const offsetY = invalidField && offsetsByFieldId.current.get(invalidField.id);
    if (offsetY !== undefined) onScrollRequest(offsetY - spacing.md);
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  return fields.map((field) => (
    <View key={field.id} onLayout={({ nativeEvent }) => offsetsByFieldId.current.set(field.id, nativeEvent.layout.y)}>
      <TemplateFieldInput
        field={field}
        listedValue={listedValues?.[field.id]}
        previousValue={previousValues?.[field.id]}
      />
    </View>
  ));
};
