import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface InstructionBannerProps {
  instruction: string;
  numberOfLines?: number;
}

/** The office's instruction for a point, such as "Do not climb". */
export const InstructionBanner: FC<InstructionBannerProps> = ({ instruction, numberOfLines }) => (
  <View style={styles.banner}>
    <Icon name="info" size={18} color={palette.navy} />
    <AppText role="alert" variant="badge" numberOfLines={numberOfLines} style={styles.text}>
      {instruction}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palette.fair,
  },
  text: { flex: 1, color: palette.navy },
});
