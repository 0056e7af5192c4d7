import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { useFeedback } from '@/contexts/FeedbackContext';
import { spacing } from '@/theme/dimensions';

interface DeletableCardProps extends PropsWithChildren {
  name: string;
  confirmation: { title: string; message: string };
  onDelete: () => unknown;
}

/** A map file or a layer, with a button that deletes it after asking. Its children follow the name. */
export const DeletableCard: FC<DeletableCardProps> = ({ name, confirmation, onDelete, children }) => {
  const { t } = useTranslation();
  const { runAction, requestConfirmation } = useFeedback();

  const handleDelete = (): void =>
    runAction(async () => {
      const request = { ...confirmation, confirmLabel: t('common.delete'), isDestructive: true };
      if (await requestConfirmation(request)) await onDelete();
    });

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        {children}
      </View>
      <IconButton icon="delete-outline" label={t('mapFiles.delete', { name })} onPress={handleDelete} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
