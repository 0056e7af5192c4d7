import type { FC, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';

/** The padded, scrolling body of a screen without text fields. Forms use `FormLayout`. */
export const ScrollContent: FC<PropsWithChildren> = ({ children }) => (
  <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
