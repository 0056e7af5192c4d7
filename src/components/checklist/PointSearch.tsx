import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/shared/CardList';
import { IconButton } from '@/components/shared/IconButton';
import { NoMatchView } from '@/components/shared/NoMatchView';
import { SearchField } from '@/components/shared/SearchField';
import { useServices } from '@/contexts/ServicesContext';
import { usePointSearch } from '@/hooks/missions/usePointSearch';
import { spacing } from '@/theme/dimensions';
import type { ChecklistPoint } from '@/types/checklist.types';
import { ChecklistRow } from './ChecklistRow';

interface PointSearchProps {
  missionId: string;
  points: ChecklistPoint[];
  onClose: () => void;
}

/** Searches every point of the mission. It replaces the filters, which leaves room for results above the keyboard. */
export const PointSearch: FC<PointSearchProps> = ({ missionId, points, onClose }) => {
  const { t } = useTranslation();
  const { interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const matchingPoints = usePointSearch(missionId, points, searchText);

  useEffect(() => {
    if (isFocused) return interceptBackButton(onClose);
  }, [interceptBackButton, isFocused, onClose]);

  return (
    <>
      <SearchField
        autoFocus
        label={t('common.search')}
        placeholder={t('missions.searchPlaceholder')}
        value={searchText}
        accessory={<IconButton icon="close" label={t('missions.closeSearch')} onPress={onClose} />}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <CardList
        // A new result gets a new list, scrolled to the top. See PhotoGrid.
        key={searchText}
        items={matchingPoints}
        getKey={({ id }) => id}
        emptyView={<NoMatchView />}
        renderCard={(point) => <ChecklistRow point={point} searchText={searchText} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
