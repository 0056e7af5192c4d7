import { useRef, useState, type FC } from 'react';
import { FormProvider } from 'react-hook-form';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { InstructionBanner } from '@/components/capture/InstructionBanner';
import { PositionInput } from '@/components/measurement/PositionInput';
import { PhotoNoteFields } from '@/components/note/PhotoNoteFields';
import { FormLayout } from '@/components/shared/FormLayout';
import { Screen } from '@/components/shared/Screen';
import { SpanList } from '@/components/spans/SpanList';
import { TemplateFieldList } from '@/components/templates/TemplateFieldList';
import { ProblemDialog } from '@/components/visits/ProblemDialog';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAutosave } from '@/hooks/survey/useAutosave';
import { useSurveyExit } from '@/hooks/survey/useSurveyExit';
import { useSurveyForm } from '@/hooks/survey/useSurveyForm';
import { useVoiceNoteEditor } from '@/hooks/voice/useVoiceNoteEditor';
import { updateSurveyDraft } from '@/services/surveys/editDraft';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import type { Photo } from '@/types/photo.types';
import { PhotoStrip } from './PhotoStrip';
import { SelectedPhotoHeader } from './SelectedPhotoHeader';
import { SurveyFooter } from './SurveyFooter';
import { SurveyHeader } from './SurveyHeader';

interface SurveyEditorProps {
  view: SurveyFormView;
  /** Opens the form scrolled to the note of the selected photo. */
  startsAtNote: boolean;
}

/** The form of a survey. For one photo with no point and no steps, it is only that photo's note and its fields. */
export const SurveyEditor: FC<SurveyEditorProps> = ({ view, startsAtNote }) => {
  const { survey, template, draft, entries, context, closablePoint } = view;
  const services = useServices();
  const { runAction } = useFeedback();
  const { form, fields } = useSurveyForm(view);
  const flushAutosave = useAutosave(form, survey.id);
  const voiceEditor = useVoiceNoteEditor();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const noteOffsetRef = useRef<number>(null);
  const [isReporting, setIsReporting] = useState(false);

  const finishPendingInput = (): Promise<void> => voiceEditor.audioSession.finishActivity().then(flushAutosave);
  const runAfterInput = (action: () => void): void => runAction(() => finishPendingInput().then(action));
  const exit = useSurveyExit(form, view, finishPendingInput);

  const photoSteps = template?.photoSteps ?? [];
  const photos = entries.map(({ photo }) => photo);
  const selectedEntry = entries.find(({ photo }) => photo.id === draft.selectedPhotoId) ?? entries[0];
  const isPlain = survey.pointId === null && photoSteps.length === 0 && entries.length === 1;

  const scrollToOffset = (y: number): void => scrollRef.current?.scrollTo({ y });

  const handleNoteLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (startsAtNote && noteOffsetRef.current === null) scrollToOffset(layout.y);
    noteOffsetRef.current = layout.y;
  };

  const handlePhotoPress = (photo: Photo): void =>
    runAfterInput(() => {
      updateSurveyDraft(services, survey.id, { selectedPhotoId: photo.id });
      if (fields.length > 0) scrollToOffset(noteOffsetRef.current ?? 0);
    });

  const noteFields = selectedEntry && (
    <PhotoNoteFields
      key={selectedEntry.photo.id}
      entry={selectedEntry}
      voiceEditor={voiceEditor}
      runAfterInput={runAfterInput}
    />
  );
  const header = (
    <SurveyHeader
      view={view}
      onReportProblem={() => runAfterInput(() => setIsReporting(true))}
      onDiscard={exit.discardAndClose}
    />
  );
  const footer = (
    <SurveyFooter
      photoDraft={selectedEntry?.draft}
      voiceEditor={voiceEditor}
      onSave={exit.saveAndClose}
      onComplete={closablePoint ? () => exit.completePoint(closablePoint.id) : undefined}
    />
  );

  return (
    <Screen tone="light" header={header}>
      <FormProvider {...form}>
        <FormLayout scrollRef={scrollRef} actions={footer}>
          {context.instruction !== null && <InstructionBanner instruction={context.instruction} />}
          {isPlain ? (
            noteFields
          ) : (
            <PhotoStrip
              photos={photos}
              photoSteps={photoSteps}
              selectedPhotoId={selectedEntry?.photo.id}
              onPhotoPress={handlePhotoPress}
              onTakePhoto={exit.takePhoto}
            />
          )}
          <TemplateFieldList
            fields={fields}
            listedValues={context.listedValues}
            previousValues={context.previousValues}
            onScrollRequest={scrollToOffset}
          />
          {template?.spanFields && <SpanList view={view} fields={template.spanFields} />}
          {context.origin && <PositionInput view={view} />}
          {!isPlain && selectedEntry && (
            <View onLayout={handleNoteLayout}>
              <SelectedPhotoHeader
                photo={selectedEntry.photo}
                photoSteps={photoSteps}
                runAfterInput={runAfterInput}
                onRetake={exit.takePhoto}
              />
              {noteFields}
            </View>
          )}
        </FormLayout>
      </FormProvider>
      {isReporting && closablePoint && (
        <ProblemDialog point={closablePoint} onClose={() => setIsReporting(false)} onReported={exit.exitToCapture} />
      )}
    </Screen>
  );
};
