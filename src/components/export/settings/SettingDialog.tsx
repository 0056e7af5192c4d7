import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';

interface SettingDialogProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  hasError?: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** The form of one typed setting. It asks before an edit is lost. */
export const SettingDialog: FC<SettingDialogProps> = ({
  title,
  subtitle,
  isDirty,
  hasError,
  onSave,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const handleCancel = (): void => (isDirty ? confirmDiscard(onClose) : onClose());

  return (
    <ModalView onClose={handleCancel}>
      <Screen tone="light" header={<ScreenHeader title={title} subtitle={subtitle} onBack={handleCancel} />}>
        <FormLayout
          actions={
            <>
              <Button label={t('common.cancel')} variant="secondary" style={styles.action} onPress={handleCancel} />
              <Button label={t('common.save')} disabled={hasError} style={styles.action} onPress={onSave} />
            </>
          }
        >
          {children}
        </FormLayout>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  action: { flex: 1 },
});
