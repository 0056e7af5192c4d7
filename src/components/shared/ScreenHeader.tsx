import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** Omitted on a tab's first screen. */
  onBack?: () => void;
}

/** Its children are the actions at the right. */
export const ScreenHeader: FC<ScreenHeaderProps> = ({ title, onBack, children }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.withoutBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />}
      <AppText role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 1,
    borderBottomWidth: 1,
    borderColor: palette.cardBorder,
  },
  withoutBack: { paddingLeft: spacing.lg },
  title: { flex: 1, paddingRight: spacing.sm },
});
