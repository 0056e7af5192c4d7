import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import type { MappingChoices, ParsedRouteFile } from '@/hooks/routeImport/useRouteFile';

interface ImportActionButtonProps {
  parsedFile: ParsedRouteFile | null;
  isSubmitting: boolean;
  onChooseFile: () => void;
  onConfirmMapping: (choices: MappingChoices) => void;
  onSubmit: () => void;
}

/** The form's next action, which depends on the result of parsing the file. */
export const ImportActionButton: FC<ImportActionButtonProps> = ({
  parsedFile,
  isSubmitting,
  onChooseFile,
  onConfirmMapping,
  onSubmit,
}) => {
  const { t } = useTranslation();

  const getButtonProps = (): ComponentProps<typeof Button> => {
    if (!parsedFile) return { variant: 'secondary', label: t('routeImport.createWithoutFile'), onPress: onSubmit };
    const { request, result } = parsedFile;
    if (result.status === 'imported') return { icon: 'check', label: t('routeImport.import'), onPress: onSubmit };
    if (result.status === 'rejected') return { label: t('routeImport.chooseAnotherFile'), onPress: onChooseFile };

    const { columnMapping, areColumnsRequired, isCrsRequired, suggestedCrs } = result;
    const crs = request.crs ?? suggestedCrs;
    const hasCoordinateColumns = columnMapping.latColumnIndex !== null && columnMapping.lonColumnIndex !== null;
    return {
      label: t('routeImport.confirmMapping'),
      disabled: (areColumnsRequired && !hasCoordinateColumns) || (isCrsRequired && crs === null),
      onPress: () => onConfirmMapping({ columnMapping, crs }),
    };
  };

  return <Button disabled={isSubmitting} {...getButtonProps()} style={styles.button} />;
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
