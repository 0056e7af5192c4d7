import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Omitted on a tab's first screen. */
  onBack?: () => void;
}

/** Its children are the actions at the right. Long texts keep their end, where the names of points differ. */
export const ScreenHeader: FC<ScreenHeaderProps> = ({ title, subtitle, onBack, children }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.withoutBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack || subtitle ? 'title' : 'display'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="accent" numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </AppText>
        )}
      </View>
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
  titles: { flex: 1, paddingRight: spacing.sm },
});
