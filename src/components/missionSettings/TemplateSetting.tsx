import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { QueryView } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { setMissionTemplate } from '@/services/missions/editMission';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { Mission } from '@/types/mission.types';
import { MissionTemplateField } from './MissionTemplateField';

interface TemplateSettingProps {
  mission: Mission;
}

export const TemplateSetting: FC<TemplateSettingProps> = ({ mission }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithSpinner } = useFeedback();
  const query = useListTemplatesQuery();
  const isDeleted = mission.templateId !== null && query.data?.every(({ id }) => id !== mission.templateId);
  const handleChange = (templateId: string | null): void =>
    runAction(() =>
      runWithSpinner(t('missionUpdate.applying'), () => setMissionTemplate(services, mission.id, templateId)),
    );

  return (
    <Section
      title={t('missions.settings.template')}
      errorMessage={isDeleted ? t('missions.settings.templateDeleted') : undefined}
    >
      <QueryView query={query}>
        {(templates) => (
          <MissionTemplateField templates={templates} templateId={mission.templateId} onChange={handleChange} />
        )}
      </QueryView>
      <AppText variant="caption" color="caption">
        {t('missions.settings.templateHint')}
      </AppText>
    </Section>
  );
};
