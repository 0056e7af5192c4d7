import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxCard } from '@/components/routeImport/CheckboxCard';
import { ImportNotice } from '@/components/routeImport/ImportNotice';
import type { ColleagueVisit, MissionUpdateOptions } from '@/types/missionUpdate.types';
import { joinLabels } from '@/utils/photoLabels';
import { ChangeGroupCard } from './ChangeGroupCard';

interface PointTableOptionsProps {
  visits: ColleagueVisit[];
  options: MissionUpdateOptions;
  onChange: (options: Partial<MissionUpdateOptions>) => void;
}

/** What to take from a point table that another phone exported. */
export const PointTableOptions: FC<PointTableOptionsProps> = ({ visits, options, onChange }) => {
  const { t } = useTranslation();
  const outcomeLabels = t('missions.pointStatus', { returnObjects: true });
  const count = visits.length;
  return (
    <>
      <ImportNotice
        kind="information"
        message={t(count > 0 ? 'missionUpdate.pointTable' : 'missionUpdate.pointTableWithoutVisits')}
      />
      {count > 0 && (
        <CheckboxCard
          label={t('missionUpdate.importVisits')}
          caption={t('missionUpdate.importVisitsHint')}
          isChecked={options.importsVisits}
          onChange={(importsVisits) => onChange({ importsVisits })}
        />
      )}
      <ChangeGroupCard
        icon="fact-check"
        title={t('missionUpdate.visits', { count })}
        items={visits.map(({ point, outcome, surveyorName, comment }) => ({
          name: point.name,
          details: [joinLabels([outcomeLabels[outcome], surveyorName, comment])],
        }))}
      />
      <CheckboxCard
        label={t('missionUpdate.updateList')}
        caption={t('missionUpdate.updateListHint')}
        isChecked={options.updatesList}
        onChange={(updatesList) => onChange({ updatesList })}
      />
    </>
  );
};
