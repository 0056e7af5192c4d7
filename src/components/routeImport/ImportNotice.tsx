import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface ImportNoticeProps {
  message: string;
  isError?: boolean;
}

export const ImportNotice: FC<ImportNoticeProps> = ({ message, isError }) => {
  const color = isError ? palette.error : palette.primary;
  return (
    <Card style={[styles.notice, { borderColor: color }]}>
      <Icon name={isError ? 'error-outline' : 'help-outline'} color={color} />
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', padding: spacing.md, borderWidth: 2 },
  message: { flex: 1 },
});
