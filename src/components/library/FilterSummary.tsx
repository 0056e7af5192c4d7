import { skipToken } from '@reduxjs/toolkit/query/react';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { describeFilters } from '@/services/library/libraryLabels';
import { clearFilters } from '@/store/filtersSlice';
import { useListNamedGroupsQuery } from '@/store/libraryEndpoints';
import { useAppDispatch } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import type { LibraryFilters } from '@/types/library.types';

interface FilterSummaryProps {
  filters: LibraryFilters;
  /** Undefined until the photos are counted. */
  resultCount: number | undefined;
}

export const FilterSummary: FC<FilterSummaryProps> = ({ filters, resultCount }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: missionGroups = [] } = useListNamedGroupsQuery(filters.missionId ? 'mission' : skipToken);
  const { data: templateGroups = [] } = useListNamedGroupsQuery(filters.templateId ? 'template' : skipToken);
  const description = describeFilters(filters, { mission: missionGroups, template: templateGroups });

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="label" aria-live="polite">
          {resultCount === undefined ? t('common.loading') : t('library.resultCount', { count: resultCount })}
        </AppText>
        {description !== '' && (
          <AppText variant="caption" color="caption" numberOfLines={3}>
            {description}
          </AppText>
        )}
      </View>
      <Touchable label={t('library.clear')} style={styles.clear} onPress={() => dispatch(clearFilters())}>
        <AppText variant="label" color="accent">
          {t('library.clear')}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  texts: { flex: 1 },
  clear: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
