import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { OverflowMenu } from '@/components/shared/OverflowMenu';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import { joinLabels } from '@/utils/photoLabels';

interface SurveyHeaderProps {
  view: SurveyFormView;
  onReportProblem: () => void;
  onDiscard: () => void;
}

/** An edit that adds no photo has no Discard here, which would read as deleting the record. Back offers to drop it. */
export const SurveyHeader: FC<SurveyHeaderProps> = ({ view, onReportProblem, onDiscard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { link, template, entries, closablePoint } = view;
  const title = link.pointName ?? t('note.title');
  const hasNewPhoto = entries.some(({ draft }) => draft.isNewPhoto);
  const discardAction = { icon: 'delete', label: t('common.discard'), onPress: onDiscard } as const;

  return (
    <ScreenHeader
      title={title}
      subtitle={joinLabels([link.missionName, template?.name])}
      onBack={() => navigation.goBack()}
    >
      {closablePoint ? (
        <OverflowMenu
          title={title}
          actions={[
            { icon: 'report-problem', label: t('missions.reportProblem'), onPress: onReportProblem },
            ...(hasNewPhoto ? [{ ...discardAction, isDestructive: true }] : []),
          ]}
        />
      ) : (
        hasNewPhoto && <IconButton {...discardAction} />
      )}
    </ScreenHeader>
  );
};
