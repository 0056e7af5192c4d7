import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { describeCounts } from '@/services/map/describeCluster';
import type { ClusterMemberQuery } from '@/services/map/listClusterMembers';
import { useListClusterMembersQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { ClusterPhotoRow } from './ClusterPhotoRow';
import { ClusterPointRow } from './ClusterPointRow';
import { FloatingCard } from './FloatingCard';

interface ClusterCardProps {
  query: ClusterMemberQuery;
  maxHeight: number;
  onClose: () => void;
}

/** The card of one photo or point, or the list of several with the points first. It closes once it is empty. */
export const ClusterCard: FC<ClusterCardProps> = ({ query, maxHeight, onClose }) => {
  const { t } = useTranslation();
  const membersQuery = useListClusterMembersQuery(query);
  const members = membersQuery.data && [...membersQuery.data.points, ...membersQuery.data.photos];
  const isEmpty = members?.length === 0;
  const isList = members?.length !== 1;

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  return (
    <FloatingCard style={{ maxHeight }}>
      <QueryView query={membersQuery}>
        {({ points, photos }) => (
          <>
            {isList && (
              <View style={styles.header}>
                <AppText role="heading" variant="label" style={styles.title}>
                  {describeCounts(points.length, photos.length, t)}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            )}
            <FlatList
              data={members}
              contentContainerStyle={styles.rows}
              renderItem={({ item }) =>
                'visitOutcome' in item ? (
                  <ClusterPointRow point={item} />
                ) : (
                  <ClusterPhotoRow photo={item} isCompact={isList} />
                )
              }
            />
          </>
        )}
      </QueryView>
    </FloatingCard>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: palette.divider },
  title: { flex: 1, paddingLeft: spacing.md },
  rows: { gap: spacing.sm, padding: spacing.md },
});
