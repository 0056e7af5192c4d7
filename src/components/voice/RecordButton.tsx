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

// A shorter press is a tap, which records hands-free.
const HOLD_DELAY_MS = 300;
const MAX_HOLD_DISTANCE_DP = 1000;

interface RecordButtonProps {
  isRecording: boolean;
  /** Shows the icon alone. */
  isCompact: boolean;
  hasVoiceNote: boolean;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records for as long as it is held, or from one tap to the next. */
export const RecordButton: FC<RecordButtonProps> = ({
  isRecording,
  isCompact,
  hasVoiceNote,
  disabled,
  onStart,
  onStop,
}) => {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const idleLabel = hasVoiceNote ? t('voice.recordAgain') : t('voice.holdToRecord');

  // Unlike a Pressable's long press, this gesture is not cancelled when a gloved finger drifts.
  const holdGesture = Gesture.LongPress()
    .minDuration(HOLD_DELAY_MS)
    .maxDistance(MAX_HOLD_DISTANCE_DP)
    .shouldCancelWhenOutside(false)
    .enabled(!disabled)
    .runOnJS(true)
    .withTestId('record-hold')
    .onStart(() => {
      setIsHeld(true);
      if (!isRecording) onStart();
    })
    .onEnd(() => {
      setIsHeld(false);
      onStop();
    });

  const idleIcon = disabled ? 'mic-off' : 'mic';
  const stopHint = isHeld ? t('voice.releaseToStop') : t('voice.tapToStop');

  return (
    <ToneContext value="dark">
      <GestureDetector gesture={holdGesture}>
        <View
          collapsable={false}
          style={[
            styles.background,
            !isCompact && styles.wide,
            isRecording && styles.recording,
            disabled && styles.disabled,
          ]}
        >
          <Touchable
            label={isRecording ? t('voice.stopRecording') : idleLabel}
            accessibilityHint={isRecording || hasVoiceNote ? undefined : t('voice.tapHint')}
            disabled={disabled}
            delayLongPress={HOLD_DELAY_MS}
            style={styles.button}
            onPress={isRecording ? onStop : onStart}
            // Its presence keeps the end of a hold from also counting as a press.
            onLongPress={() => undefined}
          >
            <Icon name={isRecording ? 'stop' : idleIcon} size={sizes.largeIcon} />
            {!isCompact && (
              <AppText variant="control" style={styles.label}>
                {isRecording ? stopHint : idleLabel}
              </AppText>
            )}
          </Touchable>
        </View>
      </GestureDetector>
    </ToneContext>
  );
};

const styles = StyleSheet.create({
  // Outside the Touchable, so that it stays opaque while the button is held.
  background: { borderRadius: radii.card, backgroundColor: palette.navy },
  wide: { flex: 1.3 },
  recording: { backgroundColor: palette.error },
  disabled: { backgroundColor: palette.caption },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.largeTouchTarget,
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.sm,
    // The children change during a hold, so none of them may be the touch target.
    pointerEvents: 'box-only',
  },
  label: { flexShrink: 1 },
});
