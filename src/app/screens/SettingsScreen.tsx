import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupCard } from '@/components/backup/BackupCard';
import { ExportCard } from '@/components/export/ExportCard';
import { MapFilesCard } from '@/components/mapFiles/MapFilesCard';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { RetentionSetting } from '@/components/settings/RetentionSetting';
import { SurveyorCard } from '@/components/settings/SurveyorCard';
import { AppText } from '@/components/shared/AppText';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { StorageCard } from '@/components/storage/StorageCard';
import { TemplatesCard } from '@/components/templates/TemplatesCard';

export const SettingsScreen: FC = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('tabs.Settings')} />}>
      <ScrollContent>
        <SurveyorCard />
        <TemplatesCard />
        <MapFilesCard />
        <ExportCard />
        <BackupCard />
        <StorageCard />
        <DisplaySettings />
        <RetentionSetting />
        <AppText variant="caption" color="caption">
          {t('settings.privacy')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};
