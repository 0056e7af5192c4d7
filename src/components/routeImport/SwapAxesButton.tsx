import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import type { ColumnMapping } from '@/types/routeImport.types';

interface SwapAxesButtonProps {
  columnMapping: ColumnMapping;
  onChange: (columnMapping: ColumnMapping) => void;
}

export const SwapAxesButton: FC<SwapAxesButtonProps> = ({ columnMapping, onChange }) => {
  const { t } = useTranslation();
  return (
    <CheckboxTile
      label={t('routeImport.swapAxes')}
      isChecked={columnMapping.areAxesSwapped}
      onChange={(areAxesSwapped) => onChange({ ...columnMapping, areAxesSwapped })}
    />
  );
};
