import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerModal } from '@/components/scanner/ScannerModal';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { MAX_TEXT_LENGTH } from '@/services/templates/templateValues';
import { truncateText } from '@/utils/text';

const MAX_QUOTED_LENGTH = 40;

interface ScannableTextFieldProps {
  label: string;
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** A scan fills a blank field. If the field has text, the user chooses to replace it or to append. */
export const ScannableTextField: FC<ScannableTextFieldProps> = ({ label, value, hasError, onChangeText }) => {
  const { t } = useTranslation();
  const { runAction, requestChoice, showToast } = useFeedback();
  const [isScanning, setIsScanning] = useState(false);

  const mergeScannedValue = async (scannedValue: string): Promise<string | null> => {
    if (value.trim() === '' || value === scannedValue) return scannedValue;
    return requestChoice({
      title: label,
      message: t('templates.input.scanConflict', {
        text: truncateText(value, MAX_QUOTED_LENGTH),
        code: truncateText(scannedValue, MAX_QUOTED_LENGTH),
      }),
      choices: [
        { label: t('templates.input.replaceText'), value: scannedValue, variant: 'primary' },
        { label: t('templates.input.appendText'), value: `${value.trimEnd()} ${scannedValue}`, variant: 'secondary' },
      ],
    });
  };

  const handleScan = (scannedValue: string): void =>
    runAction(async () => {
      setIsScanning(false);
      const text = await mergeScannedValue(scannedValue);
      if (text === null) return;
      if (text.length <= MAX_TEXT_LENGTH) onChangeText(text);
      else showToast({ message: t('templates.input.scanTooLong', { maxLength: MAX_TEXT_LENGTH }) });
    });

  return (
    <>
      <TextField
        label={label}
        value={value}
        hasError={hasError}
        maxLength={MAX_TEXT_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        accessory={
          <IconButton
            icon="qr-code-scanner"
            label={t('templates.input.scan', { label })}
            onPress={() => setIsScanning(true)}
          />
        }
        onChangeText={onChangeText}
      />
      {isScanning && <ScannerModal onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
};
