import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { MAX_VOICE_DURATION_SEC } from '@/services/voice/voiceNoteAudio';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { RecordingProgress } from '@/types/audio.types';
import { joinLabels } from '@/utils/photoLabels';
import { AudioTime } from './AudioTime';

interface RecordingMeterProps {
  progress: RecordingProgress;
  /** The step or label of the photo that the recording belongs to. */
  photoName: string | null;
}

/** The elapsed time and the input level of a recording. */
export const RecordingMeter: FC<RecordingMeterProps> = ({ progress, photoName }) => {
  const { t } = useTranslation();
  // The screen lock would end a hands-free recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.meter}>
      <View style={styles.textRow}>
        <AppText variant="badge" color="error" numberOfLines={1} style={styles.title}>
          {joinLabels([t('voice.recording'), photoName])}
        </AppText>
        <AudioTime positionSec={progress.elapsedSec} durationSec={MAX_VOICE_DURATION_SEC} />
      </View>
      <ProgressBar label={t('voice.level')} fraction={progress.level} color={palette.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
