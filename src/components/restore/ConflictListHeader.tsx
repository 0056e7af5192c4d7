import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Section } from '@/components/shared/Section';

interface ConflictListHeaderProps {
  conflictCount: number;
  onSelectAll: (takesBackup: boolean) => void;
}

export const ConflictListHeader: FC<ConflictListHeaderProps> = ({ conflictCount, onSelectAll }) => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('restore.conflicts.title')}>
        <AppText variant="caption" color="caption">
          {t('restore.conflicts.hint')}
        </AppText>
      </Section>
      {conflictCount > 1 && (
        <ButtonRow
          buttons={[
            { variant: 'secondary', label: t('restore.conflicts.allPhone'), onPress: () => onSelectAll(false) },
            { variant: 'secondary', label: t('restore.conflicts.allBackup'), onPress: () => onSelectAll(true) },
          ]}
        />
      )}
    </>
  );
};
