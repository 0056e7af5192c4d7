import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

const NOTICE_STYLES = {
  information: { icon: 'info-outline', iconColor: palette.primary, borderColor: palette.primary },
  question: { icon: 'help-outline', iconColor: palette.primary, borderColor: palette.primary },
  warning: { icon: 'wrong-location', iconColor: palette.navy, borderColor: palette.fair },
  error: { icon: 'error-outline', iconColor: palette.error, borderColor: palette.error },
} as const;

interface ImportNoticeProps extends PropsWithChildren {
  kind: keyof typeof NOTICE_STYLES;
  message: string;
}

/** Its children are the controls that answer the message. */
export const ImportNotice: FC<ImportNoticeProps> = ({ kind, message, children }) => {
  const { icon, iconColor, borderColor } = NOTICE_STYLES[kind];
  return (
    <Card style={[styles.notice, { borderColor }]}>
      <View style={styles.row}>
        <Icon name={icon} color={iconColor} />
        <AppText role="alert" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 2 },
  row: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
