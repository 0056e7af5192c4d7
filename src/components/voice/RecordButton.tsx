import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

  const handleLongPress = (): void => {
    setIsHeld(true);
    if (!progress) onStart();
  };

  const handlePressOut = (): void => {
    setIsHeld(false);
    if (isHeld) onStop();
  };

  return (
    <ToneContext value="dark">
      <View style={[styles.background, progress && styles.recording, disabled && styles.disabled]}>
        <Touchable
          label={progress ? t('voice.stopRecording') : idleLabel}
          disabled={disabled}
          delayLongPress={HOLD_DELAY_MS}
          pressRetentionOffset={sizes.largeTouchTarget}
          style={styles.button}
          onPress={progress ? onStop : onStart}
          onLongPress={handleLongPress}
          onPressOut={handlePressOut}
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
  },
  labels: { flexShrink: 1 },
});
