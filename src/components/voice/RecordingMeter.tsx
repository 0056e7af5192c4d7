import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { MAX_VOICE_DURATION_SEC } from '@/services/voice/voiceNoteAudio';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { RecordingProgress } from '@/types/audio.types';
import { AudioTime } from './AudioTime';

const STOP_ICON_SIZE = 40;

interface RecordingMeterProps {
  progress: RecordingProgress;
  hint: string;
}

/** The content of the record button during a recording: the elapsed time and the input level. */
export const RecordingMeter: FC<RecordingMeterProps> = ({ progress, hint }) => {
  const { t } = useTranslation();
  // The screen lock would end a hands-free recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Icon name="stop-circle" size={STOP_ICON_SIZE} color={palette.poor} />
      <View style={styles.meter}>
        <View style={styles.textRow}>
          <AppText variant="badge" style={styles.hint}>
            {hint}
          </AppText>
          <AudioTime positionSec={progress.elapsedSec} durationSec={MAX_VOICE_DURATION_SEC} />
        </View>
        <ProgressBar label={t('voice.level')} fraction={progress.level} color={palette.good} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  meter: { flex: 1, gap: spacing.sm },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});
