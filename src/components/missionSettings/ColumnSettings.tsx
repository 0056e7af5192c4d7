import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { updateMission } from '@/services/missions/editMission';
import { useListImportedColumnsQuery } from '@/store/missionEndpoints';
import type { Mission } from '@/types/mission.types';
import { truncateText } from '@/utils/text';

const MAX_SAMPLE_LENGTH = 60;

const COLUMN_SETTINGS = [
  { settingName: 'captionColumn', icon: 'short-text' },
  { settingName: 'instructionColumn', icon: 'info' },
] as const;

interface ColumnSettingsProps {
  mission: Mission;
}

/** Chooses the imported columns that are shown outside Point detail. */
export const ColumnSettings: FC<ColumnSettingsProps> = ({ mission }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const { data: columns = [] } = useListImportedColumnsQuery(mission.id);
  if (columns.length === 0) return null;

  const options = [
    { value: null, name: t('missions.settings.noColumn') },
    ...columns.map(({ name, sampleValue }) => ({
      value: name,
      name,
      caption: truncateText(sampleValue, MAX_SAMPLE_LENGTH),
    })),
  ];
  return COLUMN_SETTINGS.map(({ settingName, icon }) => (
    <Section key={settingName} title={t(`missions.settings.${settingName}`)}>
      <SelectField
        icon={icon}
        label={t(`missions.settings.${settingName}`)}
        options={options}
        value={mission[settingName]}
        onChange={(columnName) => runAction(() => updateMission(services, mission.id, { [settingName]: columnName }))}
      />
    </Section>
  ));
};
