import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface LiveTranscriptProps {
  transcript: string;
}

export const LiveTranscript: FC<LiveTranscriptProps> = ({ transcript }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="badge" color="accent">
        {t('dictation.listening')}
      </AppText>
      {transcript === '' ? <AppText color="caption">{t('dictation.prompt')}</AppText> : <AppText>{transcript}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderWidth: 2, borderColor: palette.primary },
});
