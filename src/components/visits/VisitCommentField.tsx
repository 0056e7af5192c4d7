import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { MAX_VISIT_COMMENT_LENGTH } from '@/services/missions/missionInputs';

interface VisitCommentFieldProps {
  value: string;
  onChange: (comment: string) => void;
}

export const VisitCommentField: FC<VisitCommentFieldProps> = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('missions.comment')} aside={t('missions.optional')}>
      <TextField
        multiline
        label={t('missions.comment')}
        placeholder={t('missions.commentPlaceholder')}
        maxLength={MAX_VISIT_COMMENT_LENGTH}
        value={value}
        onChangeText={onChange}
      />
    </Section>
  );
};
