import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { useSpanForm, type SpanFormOptions } from '@/hooks/spans/useSpanForm';
import { SpanForm } from './SpanForm';
import { SpanTargetList } from './SpanTargetList';

/** Chooses a span's target, then edits its values. */
export const SpanModal: FC<SpanFormOptions> = (options) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const controller = useSpanForm(options);
  const { view, fields, onClose } = options;
  const { form, entry, isNew } = controller;
  const { isDirty } = form.formState;
  const { origin, incomingSpans, outgoingSpans } = view.context;

  const handleBack = (): void => (isDirty ? confirmDiscard(onClose) : onClose());

  const getTitle = (): string => {
    if (!entry) return t('spans.chooseTarget');
    return entry.target ? t('spans.spanTo', { name: entry.target.name }) : t('spans.span');
  };

  const header = (
    <ScreenHeader
      title={getTitle()}
      subtitle={origin ? t('spans.origin', { name: origin.name }) : undefined}
      onBack={handleBack}
    >
      {!isNew && <IconButton icon="delete-outline" label={t('spans.remove')} onPress={controller.removeAndClose} />}
    </ScreenHeader>
  );
  return (
    <ModalView onClose={handleBack}>
      <Screen tone="light" header={header}>
        {entry && <SpanForm controller={controller} fields={fields} />}
        {!entry && origin && (
          <SpanTargetList
            origin={origin}
            linkedPointIds={[...incomingSpans, ...outgoingSpans].flatMap(({ span }) => span.targetPointId ?? [])}
            onSelect={controller.selectTarget}
          />
        )}
      </Screen>
    </ModalView>
  );
};
