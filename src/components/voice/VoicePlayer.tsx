import { useState, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import type { AudioSession } from '@/hooks/voice/useAudioSession';
import { playVoiceNote } from '@/services/voice/voiceNoteAudio';
import { spacing } from '@/theme/dimensions';
import type { VoiceNote } from '@/types/photo.types';
import { AudioTime } from './AudioTime';

interface VoicePlayerProps extends PropsWithChildren {
  voiceNote: VoiceNote;
  audioSession: AudioSession;
}

/** Key it by the voice note's id, since it holds the playback position. Its children are the actions at the right. */
export const VoicePlayer: FC<VoicePlayerProps> = ({ voiceNote, audioSession, children }) => {
  const { t } = useTranslation();
  const services = useServices();
  const [positionSec, setPositionSec] = useState(0);
  const isPlaying = audioSession.activity === 'playback';

  const startPlayback = (): void =>
    audioSession.startActivity('playback', async (stopSignal) => {
      const request = { startSec: positionSec, stopSignal, onProgress: setPositionSec };
      if ((await playVoiceNote(services, voiceNote, request)) === 'finished') setPositionSec(0);
    });

  return (
    <View style={styles.player}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play-arrow'}
        label={isPlaying ? t('voice.pause') : t('voice.play')}
        onPress={isPlaying ? audioSession.stopActivity : startPlayback}
      />
      <View style={styles.progress}>
        <ProgressBar label={t('voice.title')} fraction={Math.min(positionSec / voiceNote.durationSec, 1)} />
      </View>
      <AudioTime positionSec={positionSec} durationSec={voiceNote.durationSec} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
