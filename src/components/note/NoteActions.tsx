import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';

interface NoteActionsProps {
  isNewPhoto: boolean;
  onDiscard: () => void;
  onSave: () => void;
}

export const NoteActions: FC<NoteActionsProps> = ({ isNewPhoto, onDiscard, onSave }) => {
  const { t } = useTranslation();
  return (
    <>
      {isNewPhoto ? (
        <Button
          variant="danger"
          icon="delete"
          label={t('note.discardAction')}
          style={styles.discard}
          onPress={onDiscard}
        />
      ) : (
        <Button variant="secondary" label={t('common.cancel')} style={styles.discard} onPress={onDiscard} />
      )}
      <Button icon="check" label={t('common.save')} style={styles.save} onPress={onSave} />
    </>
  );
};

const styles = StyleSheet.create({
  discard: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
