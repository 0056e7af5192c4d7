import { useEffect, useRef, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { NameField } from '@/components/missions/forms/NameField';
import { FormLayout } from '@/components/shared/FormLayout';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useNameForm } from '@/hooks/missions/useNameForm';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { useRouteFile, type MappingChoices } from '@/hooks/routeImport/useRouteFile';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { createMission } from '@/services/missions/editMission';
import { MAX_NAME_LENGTH } from '@/services/missions/missionInputs';
import { findRouteLayout } from '@/services/routeImport/findRouteLayout';
import type { ImportedRoute } from '@/types/routeImport.types';
import { truncateText } from '@/utils/text';
import { ImportActionButton } from './ImportActionButton';
import { RouteFileReview } from './RouteFileReview';

interface NewMissionFormProps {
  /** `route` is null for a mission created without a file. */
  onCreated: (missionId: string, route: ImportedRoute | null) => void;
}

export const NewMissionForm: FC<NewMissionFormProps> = ({ onCreated }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const { parsedFile, chooseFile, applyChoices } = useRouteFile();
  const form = useNameForm('');
  const { isDirty: isNameTyped, isSubmitting } = form.formState;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const parseStatus = parsedFile?.result.status;

  const exitScreen = useExitGuard(isNameTyped, () => confirmDiscard(exitScreen));

  // The preview or the rejection appears above the fields that caused it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [parseStatus]);

  const chooseFileAndPrefillName = async (): Promise<void> => {
    const chosenFile = await chooseFile();
    const layout = chosenFile && findRouteLayout(chosenFile.result);
    if (layout && !isNameTyped) form.reset({ name: truncateText(layout.suggestedMissionName, MAX_NAME_LENGTH - 1) });
  };

  const submitForm = form.handleSubmit(({ name }) => {
    const route = parsedFile?.result.status === 'imported' ? parsedFile.result : null;
    const sourceFile = parsedFile?.request.fileName;
    onCreated(createMission(services, { name, sourceFile, crs: route?.crs, points: route?.points }), route);
  });

  const handleChooseFile = (): void => runAction(chooseFileAndPrefillName);
  const handleChoices = (choices: MappingChoices): void => runAction(() => applyChoices(choices));

  return (
    <FormLayout
      scrollRef={scrollRef}
      actions={
        <ImportActionButton
          parsedFile={parsedFile}
          isSubmitting={isSubmitting}
          onChooseFile={handleChooseFile}
          onConfirmMapping={handleChoices}
          onSubmit={() => runAction(submitForm)}
        />
      }
    >
      <NameField form={form} label={t('missions.missionName')} />
      <NavigationCard
        icon="upload-file"
        label={parsedFile?.request.fileName ?? t('routeImport.chooseFile')}
        caption={parsedFile ? t('routeImport.changeFile') : t('routeImport.formats')}
        onPress={handleChooseFile}
      />
      {parsedFile && <RouteFileReview parsedFile={parsedFile} onChange={handleChoices} />}
    </FormLayout>
  );
};
