import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { radii, sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { PointSummary } from '@/types/mission.types';

interface VisitCheckboxProps {
  point: PointSummary;
  onToggle?: () => void;
}

export const VisitCheckbox: FC<VisitCheckboxProps> = ({ point: { id, name, visited, visitOutcome }, onToggle }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { markDoneWithUndo, markUnvisited } = useVisitActions();
  const outcomeStyle = visitOutcome && pointStatusStyles[visitOutcome];

  const toggleVisit = (): void => {
    onToggle?.();
    if (visited) markUnvisited(id);
    else markDoneWithUndo(id);
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={visited}
      label={t('missions.visitedCheckbox', { name })}
      style={styles.target}
      onPress={() => runAction(toggleVisit)}
    >
      <View style={[styles.box, outcomeStyle ? { backgroundColor: outcomeStyle.color } : styles.unchecked]}>
        {outcomeStyle && <Icon name={outcomeStyle.icon} size={20} color={palette.navy} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  box: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  unchecked: { borderWidth: 2, borderColor: palette.accent },
});
