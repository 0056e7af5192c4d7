import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/shared/Icon';
import { sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { AnnotationTool } from '@/types/annotation.types';
import type { IconName } from '@/types/icon.types';
import { SymbolRadioGroup } from './SymbolRadioGroup';

const TOOL_ICONS: Record<AnnotationTool, IconName> = {
  freehand: 'gesture',
  arrow: 'north-east',
  ellipse: 'panorama-fish-eye',
  pan: 'open-with',
};
const TOOLS = Object.keys(TOOL_ICONS) as AnnotationTool[];

interface ToolSelectorProps {
  tool: AnnotationTool;
  onChange: (tool: AnnotationTool) => void;
}

export const ToolSelector: FC<ToolSelectorProps> = ({ tool, onChange }) => {
  const { t } = useTranslation();
  const options = TOOLS.map((value) => ({
    value,
    label: t(`annotation.tools.${value}`),
    symbol: <Icon name={TOOL_ICONS[value]} size={sizes.largeIcon} color={palette.white} />,
  }));
  return <SymbolRadioGroup label={t('annotation.tool')} options={options} value={tool} onChange={onChange} />;
};
