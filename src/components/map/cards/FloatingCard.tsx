import type { FC, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { overlayShadow, radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface FloatingCardProps extends PropsWithChildren {
  /** Adds a header with a Close button. */
  header?: { title: string; accessory?: ReactNode; onClose: () => void };
}

export const FloatingCard: FC<FloatingCardProps> = ({ header, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      {header && (
        <View style={styles.header}>
          <AppText role="heading" variant="label" numberOfLines={2} style={styles.title}>
            {header.title}
          </AppText>
          {header.accessory}
          <IconButton icon="close" label={t('common.close')} onPress={header.onClose} />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderRadius: radii.dialog,
    backgroundColor: palette.offWhite,
    boxShadow: overlayShadow,
  },
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: palette.divider },
  title: { flex: 1, paddingLeft: spacing.md },
});
