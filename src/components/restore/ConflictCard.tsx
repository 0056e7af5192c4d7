import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { RadioCard } from '@/components/shared/RadioCard';
import { spacing } from '@/theme/dimensions';
import type { RestoreConflict } from '@/types/restore.types';

interface ConflictCardProps {
  conflict: RestoreConflict;
  takesBackup: boolean;
  onChange: (takesBackup: boolean) => void;
}

export const ConflictCard: FC<ConflictCardProps> = ({
  conflict: { title, phoneDetails, backupDetails },
  takesBackup,
  onChange,
}) => {
  const { t } = useTranslation();
  const hasDetails = phoneDetails.length + backupDetails.length > 0;
  const formatDetails = (details: string[]): string =>
    details.join('\n') || t(hasDetails ? 'restore.conflicts.otherDetails' : 'restore.conflicts.sameDetails');

  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText>{title}</AppText>
      <RadioCard
        label={t('restore.conflicts.phone')}
        caption={formatDetails(phoneDetails)}
        isSelected={!takesBackup}
        onPress={() => onChange(false)}
      />
      <RadioCard
        label={t('restore.conflicts.backup')}
        caption={formatDetails(backupDetails)}
        isSelected={takesBackup}
        onPress={() => onChange(true)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingBottom: spacing.sm },
});
