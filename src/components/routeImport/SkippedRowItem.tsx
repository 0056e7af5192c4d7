import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { SkippedRow } from '@/types/routeImport.types';
import { joinLabels } from '@/utils/photoLabels';

interface SkippedRowItemProps {
  row: SkippedRow;
  isTable: boolean;
}

export const SkippedRowItem: FC<SkippedRowItemProps> = ({ row: { rowNumber, name, skipReason }, isTable }) => {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText variant="control" numberOfLines={2}>
        {joinLabels([t(isTable ? 'routeImport.row' : 'routeImport.feature', { rowNumber }), name])}
      </AppText>
      <AppText variant="caption" color="error">
        {t(`routeImport.skipReason.${skipReason}`)}
      </AppText>
    </View>
  );
};
