import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import type { RowButton } from '@/components/shared/ButtonRow';
import { overlayShadow, radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

export type PromptButton = RowButton & { 'aria-label'?: string };

interface ViewfinderPromptProps {
  message: string;
  color: string;
  /** One goes beside the message, and several below it. */
  buttons: PromptButton[];
  disabled?: boolean;
}

/** A card over the top of the viewfinder. Showing one never resizes the camera's preview. */
export const ViewfinderPrompt: FC<ViewfinderPromptProps> = ({ message, color, buttons, disabled }) => {
  const isInline = buttons.length === 1;
  return (
    <View style={[styles.card, { borderColor: color }, isInline && styles.row, buttons.length === 0 && styles.compact]}>
      <AppText aria-live="polite" variant="badge" style={[styles.message, { color }, isInline && styles.fill]}>
        {message}
      </AppText>
      <View style={isInline ? styles.inlineButton : styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} disabled={disabled} style={!isInline && styles.fill} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.dialog,
    backgroundColor: palette.navy,
    boxShadow: overlayShadow,
  },
  compact: { alignSelf: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { padding: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  inlineButton: { maxWidth: '48%' },
  fill: { flex: 1 },
});
