import { useNavigation } from '@react-navigation/native';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { palette } from '@/theme/palette';
import type { Checklist } from '@/types/checklist.types';
import { joinLabels } from '@/utils/photoLabels';

interface MissionHeaderProps extends PropsWithChildren {
  checklist: Checklist;
  onBack: () => void;
}

/** Its children follow the export button. */
export const MissionHeader: FC<MissionHeaderProps> = ({ checklist, onBack, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, visitedCount, pointCount } = checklist.mission;
  const progressText = t('missions.progress', { visitedCount, pointCount });
  return (
    <>
      <ScreenHeader title={name} subtitle={joinLabels([progressText, checklist.template?.name])} onBack={onBack}>
        <IconButton
          icon="ios-share"
          label={t('missions.exportMission')}
          onPress={() => navigation.navigate('Export', { source: { kind: 'mission', missionId: id } })}
        />
        {children}
      </ScreenHeader>
      <ProgressBar
        isFullBleed
        label={progressText}
        fraction={visitedCount / Math.max(1, pointCount)}
        color={palette.good}
      />
    </>
  );
};
