import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { QueryView } from '@/components/shared/QueryView';
import { describeCounts } from '@/services/map/describeCluster';
import type { ClusterMemberQuery } from '@/services/map/listClusterMembers';
import { useListClusterMembersQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import { ClusterPhotoRow } from './ClusterPhotoRow';
import { ClusterPointRow } from './ClusterPointRow';
import { FloatingCard } from './FloatingCard';

interface ClusterCardProps {
  query: ClusterMemberQuery;
  onClose: () => void;
}

/** The card of a photo or of a point and its photos, or else a list with the points first. It closes once it is empty. */
export const ClusterCard: FC<ClusterCardProps> = ({ query, onClose }) => {
  const { t } = useTranslation();
  const membersQuery = useListClusterMembersQuery(query);
  const { points = [], photos = [] } = membersQuery.data ?? {};
  const members = [...points, ...photos];
  const photoIds = photos.map(({ id }) => id);
  const isEmpty = membersQuery.isSuccess && members.length === 0;
  const hasHeader = members.length > 1 && points.length !== 1;

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  return (
    <FloatingCard header={hasHeader ? { title: describeCounts(points.length, photos.length, t), onClose } : undefined}>
      <QueryView query={membersQuery}>
        {() => (
          <FlatList
            data={members}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) =>
              'visitOutcome' in item ? (
                <ClusterPointRow point={item} />
              ) : (
                <ClusterPhotoRow photo={item} photoIds={photoIds} isCompact={members.length > 1} />
              )
            }
          />
        )}
      </QueryView>
    </FloatingCard>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.sm, padding: spacing.md },
});
