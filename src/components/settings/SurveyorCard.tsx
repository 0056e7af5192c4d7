import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useAppSelector } from '@/store/storeHooks';
import { joinLabels } from '@/utils/photoLabels';
import { SurveyorDialog } from './SurveyorDialog';

export const SurveyorCard: FC = () => {
  const { t } = useTranslation();
  const names = useAppSelector(({ settings }) => joinLabels([settings.surveyorName, settings.companyName]));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <NavigationCard
        icon="badge"
        label={t('settings.surveyor.title')}
        caption={names || t('settings.surveyor.caption')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SurveyorDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
};
