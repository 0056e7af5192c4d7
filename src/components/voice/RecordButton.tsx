import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { ToneContext } from '@/contexts/ToneContext';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { RecordingProgress } from '@/types/audio.types';
import { RecordingMeter } from './RecordingMeter';

// Starting on touch-down would also record when a scroll begins on the button.
const HOLD_DELAY_MS = 300;
const MAX_HOLD_DISTANCE_DP = 1000;

interface RecordButtonProps {
  /** Null unless a recording is in progress. */
  progress: RecordingProgress | null;
  hasVoiceNote: boolean;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records for as long as it is held, or from one tap to the next. */
export const RecordButton: FC<RecordButtonProps> = ({ progress, hasVoiceNote, disabled, onStart, onStop }) => {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const idleLabel = hasVoiceNote ? t('voice.holdToReplace') : t('voice.holdToRecord');

  // Unlike a Pressable's long press, this gesture is not cancelled by the scroll view when a gloved finger drifts.
  const holdGesture = Gesture.LongPress()
    .minDuration(HOLD_DELAY_MS)
    .maxDistance(MAX_HOLD_DISTANCE_DP)
    .shouldCancelWhenOutside(false)
    .enabled(!disabled)
    .runOnJS(true)
    .withTestId('record-hold')
    .onStart(() => {
      setIsHeld(true);
      if (!progress) onStart();
    })
    .onEnd(() => {
      setIsHeld(false);
      onStop();
    });

  return (
    <ToneContext value="dark">
      <GestureDetector gesture={holdGesture}>
        <View
          collapsable={false}
          style={[styles.background, progress && styles.recording, disabled && styles.disabled]}
        >
          <Touchable
            label={progress ? t('voice.stopRecording') : idleLabel}
            disabled={disabled}
            delayLongPress={HOLD_DELAY_MS}
            style={styles.button}
            onPress={progress ? onStop : onStart}
            // Its presence keeps the end of a hold from also counting as a press.
            onLongPress={() => undefined}
          >
            {progress ? (
              <RecordingMeter progress={progress} hint={isHeld ? t('voice.releaseToStop') : t('voice.tapToStop')} />
            ) : (
              <>
                <Icon name={disabled ? 'mic-off' : 'mic'} size={sizes.largeIcon} color={palette.accent} />
                <View style={styles.labels}>
                  <AppText variant="control">{idleLabel}</AppText>
                  <AppText variant="small" color="caption">
                    {t('voice.tapHint')}
                  </AppText>
                </View>
              </>
            )}
          </Touchable>
        </View>
      </GestureDetector>
    </ToneContext>
  );
};

const styles = StyleSheet.create({
  // Outside the Touchable, so that it stays opaque behind the meter while the button is held.
  background: { borderRadius: radii.card, backgroundColor: palette.navy },
  recording: { backgroundColor: palette.deepNavy, outlineWidth: 3, outlineStyle: 'solid', outlineColor: palette.error },
  disabled: { backgroundColor: palette.caption },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // The children are replaced during a hold, so none of them may be the touch target.
    pointerEvents: 'box-only',
  },
  labels: { flexShrink: 1 },
});
