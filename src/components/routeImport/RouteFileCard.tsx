import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import type { RouteFileState } from '@/hooks/routeImport/useRouteFile';

interface RouteFileCardProps {
  routeFile: RouteFileState;
}

export const RouteFileCard: FC<RouteFileCardProps> = ({ routeFile: { parsedFile, chooseFiles } }) => {
  const { t } = useTranslation();
  return (
    <NavigationCard
      icon="upload-file"
      label={parsedFile?.source.fileName ?? t('routeImport.chooseFile')}
      caption={parsedFile ? t('routeImport.changeFile') : t('routeImport.formats')}
      onPress={chooseFiles}
    />
  );
};
