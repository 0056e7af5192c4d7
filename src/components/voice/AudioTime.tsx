import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { formatAudioTime } from '@/utils/formatAudioTime';

interface AudioTimeProps {
  positionSec: number;
  durationSec: number;
}

export const AudioTime: FC<AudioTimeProps> = ({ positionSec, durationSec }) => (
  <AppText variant="caption" style={styles.time}>
    {formatAudioTime(positionSec)} / {formatAudioTime(durationSec)}
  </AppText>
);

const styles = StyleSheet.create({
  // The digits differ in width, which would resize the neighbouring bar every second.
  time: { minWidth: 72, textAlign: 'right' },
});
