import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useToneColors } from '@/contexts/ToneContext';
import { formatShortDate } from '@/i18n/dateRangeFormats';
import { radii, spacing } from '@/theme/dimensions';

interface DateButtonProps {
  label: string;
  /** `YYYY-MM-DD`, or null for an open bound. */
  date: string | null;
  isPickerOpen: boolean;
  onPress: () => void;
}

export const DateButton: FC<DateButtonProps> = ({ label, date, isPickerOpen, onPress }) => {
  const { t } = useTranslation();
  const colors = useToneColors();
  const dateText = date === null ? t('dates.chooseDate') : formatShortDate(date);
  const borderColor = isPickerOpen ? colors.accent : colors.inputBorder;
  return (
    <Touchable
      label={label}
      accessibilityHint={dateText}
      aria-expanded={isPickerOpen}
      style={[styles.button, { backgroundColor: colors.surface, borderColor }]}
      onPress={onPress}
    >
      <View style={styles.texts}>
        <AppText variant="small" color="caption">
          {label}
        </AppText>
        <AppText color={date === null ? 'caption' : 'text'}>{dateText}</AppText>
      </View>
      <Icon name="event" color={colors.accent} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  texts: { flex: 1 },
});
