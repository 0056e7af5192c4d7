import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { accuracyColors } from '@/theme/palette';
import { classifyAccuracy } from '@/utils/accuracy';
import { formatAccuracy } from '@/utils/geoFormatting';

interface AccuracyBadgeProps {
  accuracyM: number | null;
  caption?: string;
}

export const AccuracyBadge: FC<AccuracyBadgeProps> = ({ accuracyM, caption }) => {
  const { t } = useTranslation();
  const accuracyClass = classifyAccuracy(accuracyM);
  const classLabel = t(`position.accuracyClass.${accuracyClass}`);
  const text = accuracyM === null ? classLabel : `${classLabel} ${formatAccuracy(accuracyM)}`;
  return <StatusBadge caption={caption} text={text} color={accuracyColors[accuracyClass]} />;
};
