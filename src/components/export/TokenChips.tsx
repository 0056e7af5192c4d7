import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { FILE_NAME_TOKENS, hasPatternToken, togglePatternToken } from '@/services/fileNames/fileNamePattern';
import { spacing } from '@/theme/dimensions';

interface TokenChipsProps {
  pattern: string;
  onChange: (pattern: string) => void;
}

/** Edits a file name pattern without the keyboard. */
export const TokenChips: FC<TokenChipsProps> = ({ pattern, onChange }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('exporting.tokensTitle')}>
      <View style={styles.chips}>
        {FILE_NAME_TOKENS.map((token) => {
          const isIncluded = hasPatternToken(pattern, token);
          return (
            <Button
              key={token}
              role="checkbox"
              aria-checked={isIncluded}
              icon={isIncluded ? 'check' : 'add'}
              label={t(`exporting.tokens.${token}`)}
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
