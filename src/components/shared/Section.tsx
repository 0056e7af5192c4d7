import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  isRequired?: boolean;
  /** Short text opposite the title, such as a counter. */
  aside?: string;
  errorMessage?: string;
}

/** A titled group, or a form field with its label and inline error. */
export const Section: FC<SectionProps> = ({ title, isRequired, aside, errorMessage, children }) => (
  <View style={styles.section}>
    <View style={styles.titleRow}>
      <AppText variant="label" style={styles.title}>
        {title}
        {isRequired && <AppText color="error"> *</AppText>}
      </AppText>
      {aside !== undefined && (
        <AppText variant="caption" color="caption" style={styles.aside}>
          {aside}
        </AppText>
      )}
    </View>
    {children}
    {errorMessage !== undefined && (
      <AppText role="alert" variant="caption" color="error">
        {errorMessage}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  aside: { maxWidth: '60%', textAlign: 'right' },
});
