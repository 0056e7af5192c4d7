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
import { useUpdateSetting } from '@/hooks/settings/useUpdateSetting';
import { findPatternError, MAX_PATTERN_LENGTH } from '@/services/fileNames/fileNamePattern';
import { DEFAULT_SETTINGS } from '@/services/settings/storedSettings';
import { useAppSettings } from '@/store/storeHooks';
import { TokenChips } from './TokenChips';

interface FileNameDialogProps {
  onClose: () => void;
}

export const FileNameDialog: FC<FileNameDialogProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const updateSetting = useUpdateSetting();
  const confirmDiscard = useDiscardConfirmation();
  const { fileNamePattern: savedPattern } = useAppSettings();
  const [pattern, setPattern] = useState(savedPattern);
  const exampleFileName = useExampleFileName(pattern);
  const error = findPatternError(pattern);

  const handleSave = (): void => {
    updateSetting('fileNamePattern', pattern.trim());
    onClose();
  };

  const handleCancel = (): void => (pattern === savedPattern ? onClose() : confirmDiscard(onClose));

  return (
    <ModalView onClose={handleCancel}>
      <Screen tone="light" header={<ScreenHeader title={t('exporting.fileNames')} onBack={handleCancel} />}>
        <FormLayout
          actions={
            <>
              <Button label={t('common.cancel')} variant="secondary" style={styles.action} onPress={handleCancel} />
              <Button label={t('common.save')} disabled={error !== null} style={styles.action} onPress={handleSave} />
            </>
          }
        >
          <Section
            title={t('exporting.pattern')}
            errorMessage={error ? t(`exporting.patternErrors.${error.reason}`, { token: error.token }) : undefined}
          >
            <TextField
              multiline
              label={t('exporting.pattern')}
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
                {t('exporting.example', { fileName: exampleFileName })}
              </AppText>
            )}
          </Section>
          <TokenChips pattern={pattern} onChange={setPattern} />
          <AppText variant="caption" color="caption">
            {t('exporting.patternHint')}
          </AppText>
          {pattern !== DEFAULT_SETTINGS.fileNamePattern && (
            <Button
              icon="restart-alt"
              label={t('exporting.resetPattern')}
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
