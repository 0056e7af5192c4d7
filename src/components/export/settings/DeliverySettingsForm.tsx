import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useExampleFileName } from '@/hooks/export/useExampleFileName';
import { updateDeliverySettings, type DeliveryForm, type DeliveryValues } from '@/services/export/deliverySettings';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { STAMP_EXTRAS, type StampExtra } from '@/types/delivery.types';
import { FileNameDialog } from './FileNameDialog';
import { formatSizeLimit } from './formatSizeLimit';
import { LimitField } from './LimitField';
import { OrderReferenceDialog } from './OrderReferenceDialog';

const LONG_SIDES_PX = [3000, 2400, 2048, 1920, 1600, 1280, 1024, 800];
const FILE_SIZES_BYTES = [5e6, 3e6, 2e6, 1.5e6, 1e6, 750e3, 500e3, 400e3, 300e3, 200e3];
const PART_SIZES_BYTES = [4e9, 2e9, 1e9, 500e6, 200e6, 100e6, 50e6, 20e6, 10e6];

interface DeliverySettingsFormProps {
  missionId: string | null;
  form: DeliveryForm;
}

export const DeliverySettingsForm: FC<DeliverySettingsFormProps> = ({ missionId, form }) => {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { values } = form;
  const [openDialog, setOpenDialog] = useState<'orderReference' | 'fileNames' | null>(null);
  const exampleFileName = useExampleFileName(values.fileNamePattern, form.exampleValues);
  const closeDialog = (): void => setOpenDialog(null);

  const updateSettings = (changedValues: Partial<DeliveryValues>): void =>
    runAction(() => {
      dispatch(replaceSettings(updateDeliverySettings(services, missionId, changedValues)));
      closeDialog();
    });

  const setStampExtra = (changedExtra: StampExtra, isShown: boolean): void =>
    updateSettings({
      stampExtras: STAMP_EXTRAS.filter((extra) =>
        extra === changedExtra ? isShown : values.stampExtras.includes(extra),
      ),
    });

  return (
    <>
      <ScrollContent>
        <AppText variant="caption" color="caption">
          {t(missionId === null ? 'delivery.appHint' : 'delivery.missionHint')}
        </AppText>
        {missionId !== null && (
          <NavigationCard
            icon="receipt-long"
            label={t('delivery.orderReference')}
            caption={values.orderReference || t('delivery.noOrderReference')}
            onPress={() => setOpenDialog('orderReference')}
          />
        )}
        <NavigationCard
          icon="drive-file-rename-outline"
          label={t('delivery.fileNames')}
          caption={exampleFileName}
          onPress={() => setOpenDialog('fileNames')}
        />
        <LimitField
          icon="photo-size-select-large"
          label={t('delivery.longSide')}
          noLimitLabel={t('delivery.fullSize')}
          limits={LONG_SIDES_PX}
          value={values.maxLongSidePx}
          formatLimit={(size) => t('delivery.pixels', { size })}
          onChange={(maxLongSidePx) => updateSettings({ maxLongSidePx })}
        />
        <LimitField
          icon="compress"
          label={t('delivery.fileSize')}
          noLimitLabel={t('delivery.noLimit')}
          limits={FILE_SIZES_BYTES}
          value={values.maxFileSizeBytes}
          formatLimit={formatSizeLimit}
          onChange={(maxFileSizeBytes) => updateSettings({ maxFileSizeBytes })}
        />
        <AppText variant="caption" color="caption">
          {t('delivery.sizeHint')}
        </AppText>
        <LimitField
          icon="folder-zip"
          label={t('delivery.partSize')}
          noLimitLabel={t('delivery.singleFile')}
          limits={PART_SIZES_BYTES}
          value={values.maxPartSizeBytes}
          formatLimit={(sizeBytes) => t('delivery.partsOf', { size: formatSizeLimit(sizeBytes) })}
          onChange={(maxPartSizeBytes) => updateSettings({ maxPartSizeBytes })}
        />
        <Section title={t('delivery.archiveContent')}>
          <CheckboxTile
            label={t('delivery.pointDirectories')}
            style={styles.checkbox}
            isChecked={values.hasPointDirectories}
            onChange={(hasPointDirectories) => updateSettings({ hasPointDirectories })}
          />
          <CheckboxTile
            label={t('delivery.originals')}
            style={styles.checkbox}
            isChecked={values.includesOriginals}
            onChange={(includesOriginals) => updateSettings({ includesOriginals })}
          />
        </Section>
        <Section title={t('delivery.stampExtrasTitle')}>
          {STAMP_EXTRAS.map((extra) => (
            <CheckboxTile
              key={extra}
              label={t(`delivery.stampExtras.${extra}`)}
              style={styles.checkbox}
              isChecked={values.stampExtras.includes(extra)}
              onChange={(isShown) => setStampExtra(extra, isShown)}
            />
          ))}
          <AppText variant="caption" color="caption">
            {t('delivery.stampHint')}
          </AppText>
        </Section>
      </ScrollContent>
      {openDialog === 'orderReference' && (
        <OrderReferenceDialog
          savedReference={values.orderReference}
          onSave={(orderReference) => updateSettings({ orderReference })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'fileNames' && (
        <FileNameDialog
          form={form}
          onSave={(fileNamePattern) => updateSettings({ fileNamePattern })}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'flex-start', paddingHorizontal: spacing.lg },
});
