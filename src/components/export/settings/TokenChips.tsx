import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { hasPatternToken, togglePatternToken, type FileNameToken } from '@/services/fileNames/fileNamePattern';
import { spacing } from '@/theme/dimensions';

interface TokenChipsProps {
  title: string;
  options: { token: FileNameToken; label: string }[];
  pattern: string;
  onChange: (pattern: string) => void;
}

/** Edits a file name pattern without the keyboard. */
export const TokenChips: FC<TokenChipsProps> = ({ title, options, pattern, onChange }) => {
  if (options.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.chips}>
        {options.map(({ token, label }) => {
          const isIncluded = hasPatternToken(pattern, token);
          return (
            <Button
              key={token}
              role="checkbox"
              aria-checked={isIncluded}
              icon={isIncluded ? 'check' : 'add'}
              label={label}
              variant={isIncluded ? 'primary' : 'secondary'}
              style={styles.chip}
              onPress={() => onChange(togglePatternToken(pattern, token))}
            />
          );
        })}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
});
