import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import type { Photo } from '@/types/photo.types';

const MAX_PHOTO_LABEL_LENGTH = 40;
const SUGGESTED_LABELS = ['defect', 'detail', 'access'] as const;

interface PhotoLabelDialogProps {
  photo: Photo;
  onClose: () => void;
}

/** Edits the label of an additional photo, which is stamped and exported like the name of a step. */
export const PhotoLabelDialog: FC<PhotoLabelDialogProps> = ({ photo, onClose }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const initialText = photo.photoStep ?? '';
  const [text, setText] = useState(initialText);
  const suggestions = SUGGESTED_LABELS.map((key) => t(`note.suggestedNames.${key}`));

  const applyLabel = (label: string): void =>
    runAction(() => {
      updatePhotoDraft(services, photo.id, { photoStep: label.trim() || null });
      onClose();
    });

  return (
    <FormDialog title={t('note.nameThisPhoto')} isDirty={text !== initialText} onClose={onClose}>
      <OptionTiles<string>
        label={t('note.suggestions')}
        options={suggestions.map((label) => ({ value: label, label }))}
        value={text}
        onChange={applyLabel}
      />
      <Section title={t('note.photoName')}>
        <TextField
          label={t('note.photoName')}
          value={text}
          maxLength={MAX_PHOTO_LABEL_LENGTH}
          enterKeyHint="done"
          onChangeText={setText}
          onSubmitEditing={() => applyLabel(text)}
        />
      </Section>
      <Button label={t('note.applyName')} onPress={() => applyLabel(text)} />
    </FormDialog>
  );
};
