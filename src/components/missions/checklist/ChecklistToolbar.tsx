import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { OptionTiles } from '@/components/shared/OptionTiles';
import type { PointOrder } from '@/hooks/missions/usePointOrder';

interface ChecklistToolbarProps {
  order: PointOrder;
  isIncompleteOnly: boolean;
  onOrderChange: (order: PointOrder) => void;
  onIncompleteOnlyChange: (isIncompleteOnly: boolean) => void;
  onSearch: () => void;
}

export const ChecklistToolbar: FC<ChecklistToolbarProps> = ({
  order,
  isIncompleteOnly,
  onOrderChange,
  onIncompleteOnlyChange,
  onSearch,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.tiles}>
        <OptionTiles
          label={t('missions.sortOrder')}
          options={[
            { value: 'route', label: t('missions.routeOrder') },
            { value: 'nearest', label: t('missions.nearest') },
          ]}
          value={order}
          onChange={onOrderChange}
        />
      </View>
      <IconButton
        variant="outlined"
        icon="rule"
        label={t('missions.incompleteOnly')}
        isOn={isIncompleteOnly}
        onPress={() => onIncompleteOnlyChange(!isIncompleteOnly)}
      />
      <IconButton variant="outlined" icon="search" label={t('missions.searchPoints')} onPress={onSearch} />
    </View>
  );
};

const styles = StyleSheet.create({
  // A wider gap would wrap the English tiles at 360 dp.
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  tiles: { flex: 1 },
});
