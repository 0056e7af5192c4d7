import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ScannerModal } from '@/components/scanner/ScannerModal';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { truncateText } from '@/utils/text';

const MAX_TEXT_LENGTH = 500;
const MAX_QUOTED_LENGTH = 40;

interface ScannableTextFieldProps {
  label: string;
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** A scan becomes the whole value, since appending would join two references. Replaced text can be restored. */
export const ScannableTextField: FC<ScannableTextFieldProps> = ({ label, value, hasError, onChangeText }) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [isScanning, setIsScanning] = useState(false);

  const handleScanPress = (): void => {
    Keyboard.dismiss();
    setIsScanning(true);
  };

  const handleScan = (scannedValue: string): void => {
    setIsScanning(false);
    if (scannedValue.length > MAX_TEXT_LENGTH) {
      showToast({ message: t('templates.input.scanTooLong', { maxLength: MAX_TEXT_LENGTH }) });
      return;
    }
    onChangeText(scannedValue);
    if (value !== '' && value !== scannedValue) {
      showToast({
        message: t('templates.input.scanReplaced', { text: truncateText(value, MAX_QUOTED_LENGTH) }),
        action: { label: t('common.undo'), onPress: () => onChangeText(value) },
      });
    }
  };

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
          <IconButton icon="qr-code-scanner" label={t('templates.input.scan', { label })} onPress={handleScanPress} />
        }
        onChangeText={onChangeText}
      />
      {isScanning && <ScannerModal onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
};
