import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import type { PointCounts, PointFilter } from '@/services/missions/pointFilters';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface FilterTilesProps {
  filters: PointFilter[];
  counts: PointCounts;
  value: PointFilter;
  onChange: (filter: PointFilter) => void;
}

export const FilterTiles: FC<FilterTilesProps> = ({ filters, counts, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('missions.filterGroup')} style={styles.group}>
      {filters.map((filter) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          label={`${t(`missions.filter.${filter}`)}, ${counts[filter]}`}
          style={[styles.tile, filter === value && styles.selected]}
          onPress={() => onChange(filter)}
        >
          <AppText variant="label">{counts[filter]}</AppText>
          <AppText variant="small">{t(`missions.filter.${filter}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.controlBorderOnNavy,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
});
