import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { useExampleFileName } from '@/hooks/export/useExampleFileName';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import type { DeliveryForm } from '@/services/export/deliverySettings';
import { FILE_NAME_TOKENS, findPatternError, MAX_PATTERN_LENGTH } from '@/services/fileNames/fileNamePattern';
import { DEFAULT_SETTINGS } from '@/services/settings/storedSettings';
import { TokenChips } from './TokenChips';

interface FileNameDialogProps {
  form: DeliveryForm;
  onSave: (pattern: string) => void;
  onClose: () => void;
}

export const FileNameDialog: FC<FileNameDialogProps> = ({ form, onSave, onClose }) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const savedPattern = form.values.fileNamePattern;
  const [pattern, setPattern] = useState(savedPattern);
  const exampleFileName = useExampleFileName(pattern, form.exampleValues);
  const fixedOptions = FILE_NAME_TOKENS.map((token) => ({ token, label: t(`delivery.tokens.${token}`) }));
  const columnOptions = form.columnNames.map((label) => ({ token: `column:${label}` as const, label }));
  const fieldOptions = form.fieldLabels.map((label) => ({ token: `field:${label}` as const, label }));
  const availableTokens = [...fixedOptions, ...columnOptions, ...fieldOptions].map(({ token }) => token);
  const error = findPatternError(pattern, availableTokens);

  const handleCancel = (): void => (pattern === savedPattern ? onClose() : confirmDiscard(onClose));
  const header = (
    <ScreenHeader
      title={t('delivery.fileNames')}
      subtitle={error ? undefined : exampleFileName}
      onBack={handleCancel}
    />
  );
  const actions = (
    <>
      <Button label={t('common.cancel')} variant="secondary" style={styles.action} onPress={handleCancel} />
      <Button
        label={t('common.save')}
        disabled={error !== null}
        style={styles.action}
        onPress={() => onSave(pattern.trim())}
      />
    </>
  );

  return (
    <ModalView onClose={handleCancel}>
      <Screen tone="light" header={header}>
        <FormLayout actions={actions}>
          <Section
            title={t('delivery.pattern')}
            errorMessage={error ? t(`delivery.patternErrors.${error.reason}`, { token: error.token }) : undefined}
          >
            <TextField
              multiline
              label={t('delivery.pattern')}
              value={pattern}
              hasError={error !== null}
              maxLength={MAX_PATTERN_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              onChangeText={setPattern}
            />
            {!error && (
              <AppText aria-live="polite" variant="badge" color="accent">
                {t('delivery.example', { fileName: exampleFileName })}
              </AppText>
            )}
          </Section>
          <TokenChips
            title={t('delivery.tokensTitle')}
            options={fixedOptions}
            pattern={pattern}
            onChange={setPattern}
          />
          <TokenChips
            title={t('delivery.columnsTitle')}
            options={columnOptions}
            pattern={pattern}
            onChange={setPattern}
          />
          <TokenChips
            title={t('delivery.fieldsTitle')}
            options={fieldOptions}
            pattern={pattern}
            onChange={setPattern}
          />
          <AppText variant="caption" color="caption">
            {t('delivery.patternHint')}
          </AppText>
          {pattern !== DEFAULT_SETTINGS.fileNamePattern && (
            <Button
              icon="restart-alt"
              label={t('delivery.resetPattern')}
              variant="secondary"
              onPress={() => setPattern(DEFAULT_SETTINGS.fileNamePattern)}
            />
          )}
        </FormLayout>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  action: { flex: 1 },
});
