import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { SearchField } from '@/components/shared/SearchField';
import { hasActiveFilters } from '@/services/library/libraryFilters';
import { selectLibraryCriteria, updateFilters } from '@/store/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { FilterModal } from './FilterModal';

// Each word adds a condition, and SQLite limits the depth of an expression to 1,000.
const MAX_QUERY_LENGTH = 500;

export const SearchRow: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { filters } = useAppSelector(selectLibraryCriteria);
  const [isFilterModalOpen, setIsFilterModalOpen] = useState(false);

  const handleQueryChange = (searchQuery: string): void => void dispatch(updateFilters({ searchQuery }));

  const handleFiltersPress = (): void => {
    Keyboard.dismiss();
    setIsFilterModalOpen(true);
  };

  return (
    <View style={styles.row}>
      <SearchField
        label={t('common.search')}
        placeholder={t('library.searchPlaceholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={filters.searchQuery}
        accessory={
          filters.searchQuery !== '' && (
            <IconButton icon="close" label={t('library.clearSearch')} onPress={() => handleQueryChange('')} />
          )
        }
        style={styles.field}
        onChangeText={handleQueryChange}
      />
      <IconButton
        icon="filter-list"
        variant="outlined"
        label={t('library.filters')}
        style={hasActiveFilters({ ...filters, searchQuery: '' }) && styles.activeButton}
        onPress={handleFiltersPress}
      />
      {isFilterModalOpen && <FilterModal onClose={() => setIsFilterModalOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  activeButton: { backgroundColor: palette.primary, borderColor: palette.primary },
});
