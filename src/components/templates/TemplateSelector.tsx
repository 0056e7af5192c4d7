// SKELETON
import type { FC } from 'react';

interface TemplateSelectorProps {
  isLocked: boolean;
}

export const TemplateSelector: FC<TemplateSelectorProps> = () => null;
