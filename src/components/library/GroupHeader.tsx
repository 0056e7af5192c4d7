import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { formatGroupLabel } from '@/services/library/libraryLabels';
import { sizes, spacing } from '@/theme/dimensions';
import type { LibraryPage } from '@/types/library.types';
import { joinLabels } from '@/utils/photoLabels';
import { SelectionMark } from './SelectionMark';

interface GroupHeaderProps {
  page: LibraryPage;
  groupKey: string;
  /** Undefined until the photos are counted. */
  photoCount: number | undefined;
  selection: LibrarySelection;
}

/** In selection mode, the header is the checkbox of its whole group. */
export const GroupHeader: FC<GroupHeaderProps> = ({ page, groupKey, photoCount, selection }) => {
  const { t } = useTranslation();
  const label = formatGroupLabel(page.criteria.grouping, groupKey, page.namedGroups);
  const missionName = page.namedGroups.find((group) => group.groupKey === groupKey)?.missionName;
  const countText = photoCount === undefined ? undefined : t('common.photoCount', { count: photoCount });
  const texts = (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {label}
        </AppText>
        {Boolean(missionName) && (
          <AppText variant="caption" color="caption" numberOfLines={1} ellipsizeMode="middle">
            {missionName}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="accent">
        {countText}
      </AppText>
    </>
  );
  if (!selection.isSelecting) return <View style={styles.header}>{texts}</View>;

  const selectedCount = [...selection.selectedPhotos.values()].filter(
    (photo) => photo.groupKey === groupKey && !photo.isHidden,
  ).length;
  const isSelected = selectedCount === photoCount;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={joinLabels([label, missionName])}
      accessibilityHint={countText}
      style={styles.header}
      onPress={() => selection.toggleGroup(groupKey)}
    >
      <SelectionMark isSelected={isSelected} />
      {texts}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
});
