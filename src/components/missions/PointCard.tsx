import type { FC, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { PointSummary } from '@/types/mission.types';
import { CourseIndicator } from './CourseIndicator';
import { MatchingAttributes } from './MatchingAttributes';

interface PointCardProps extends PropsWithChildren {
  point: PointSummary;
  caption: string;
  searchText: string;
  hasWarning?: boolean;
  /** A separate control before the name. */
  leadingControl?: ReactNode;
  onPress: () => void;
}

/** A point's row in a list. Its children follow the caption. */
export const PointCard: FC<PointCardProps> = ({
  point,
  caption,
  searchText,
  hasWarning,
  leadingControl,
  onPress,
  children,
}) => (
  <Card style={styles.card}>
    {leadingControl}
    <Touchable
      label={point.name}
      accessibilityHint={caption}
      style={[styles.body, !leadingControl && styles.withoutControl]}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={5}>
            {point.name}
          </AppText>
          <View style={styles.captionRow}>
            {hasWarning && <Icon name="warning" size={18} color={palette.fair} />}
            <AppText variant="caption" color="caption" numberOfLines={1} style={styles.texts}>
              {caption}
            </AppText>
          </View>
        </View>
        <CourseIndicator point={point} />
      </View>
      {searchText !== '' && <MatchingAttributes pointId={point.id} searchText={searchText} />}
      {children}
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md },
  withoutControl: { paddingLeft: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
