// SKELETON
import type { FC } from 'react';
import type { TemplateField } from '@/types/template.types';

interface TemplateFieldListProps {
  fields: TemplateField[];
  /** `offsetY` is relative to the content of the parent scroll view. */
  onScrollRequest: (offsetY: number) => void;
}

export const TemplateFieldList: FC<TemplateFieldListProps> = () => null;
