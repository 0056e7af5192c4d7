import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineCourse } from '@/components/points/InlineCourse';
import { IconButton } from '@/components/shared/IconButton';
import { ProblemButton } from '@/components/visits/ProblemButton';
import type { CaptureView } from '@/services/capture/captureView';
import { sizes, spacing } from '@/theme/dimensions';
import { joinLabels } from '@/utils/photoLabels';
import { HeaderSelector } from './HeaderSelector';
import { OpenFormButton } from './OpenFormButton';

interface CaptureHeaderProps {
  view: CaptureView | undefined;
  disabled: boolean;
}

/** Selects the point and the template, neither of which can change while a survey is in progress. */
export const CaptureHeader: FC<CaptureHeaderProps> = ({ view, disabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!view) return <View style={styles.header} />;

  const { point, link, template, surveyId, isInProgress } = view;
  const templateName = template?.name ?? t('templates.none');
  const openTemplatePicker = (): void => navigation.navigate('TemplatePicker');
  const templateProps = { icon: 'assignment', label: t('templates.choose'), onPress: openTemplatePicker } as const;

  return (
    <View style={styles.header}>
      <View style={point ? styles.point : styles.noPoint}>
        <HeaderSelector
          icon={point ? undefined : 'flag'}
          label={t('missions.choosePoint')}
          value={point?.name ?? t('missions.noPoint')}
          caption={point ? joinLabels([link.missionName, template?.name]) : undefined}
          isLocked={isInProgress}
          disabled={disabled}
          onPress={() => navigation.navigate('PointPicker')}
        >
          {point && <InlineCourse point={point} />}
        </HeaderSelector>
      </View>
      {!point && <HeaderSelector {...templateProps} value={templateName} isLocked={isInProgress} disabled={disabled} />}
      {point && !isInProgress && <IconButton {...templateProps} aria-valuetext={templateName} disabled={disabled} />}
      {isInProgress && surveyId !== null && <OpenFormButton surveyId={surveyId} disabled={disabled} />}
      {point && <ProblemButton point={point} disabled={disabled} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    paddingHorizontal: spacing.md,
  },
  point: { flex: 1 },
  noPoint: { flexGrow: 1, marginRight: spacing.sm },
});
