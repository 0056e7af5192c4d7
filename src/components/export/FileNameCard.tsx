import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useExampleFileName } from '@/hooks/export/useExampleFileName';
import { useAppSettings } from '@/store/storeHooks';
import { FileNameDialog } from './FileNameDialog';

export const FileNameCard: FC = () => {
  const { t } = useTranslation();
  const exampleFileName = useExampleFileName(useAppSettings().fileNamePattern);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <NavigationCard
        icon="drive-file-rename-outline"
        label={t('exporting.fileNames')}
        caption={exampleFileName}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <FileNameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
};
