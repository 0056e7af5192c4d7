import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import type { ColumnMapping } from '@/types/routeImport.types';

interface SwapAxesButtonProps {
  columnMapping: ColumnMapping;
  onChange: (columnMapping: ColumnMapping) => void;
}

export const SwapAxesButton: FC<SwapAxesButtonProps> = ({ columnMapping, onChange }) => {
  const { t } = useTranslation();
  const { areAxesSwapped } = columnMapping;
  return (
    <Button
      role="checkbox"
      aria-checked={areAxesSwapped}
      variant="secondary"
      icon={areAxesSwapped ? 'check-box' : 'check-box-outline-blank'}
      label={t('routeImport.swapAxes')}
      onPress={() => onChange({ ...columnMapping, areAxesSwapped: !areAxesSwapped })}
    />
  );
};
