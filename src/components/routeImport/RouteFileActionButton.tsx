import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import type { RouteFileState } from '@/hooks/routeImport/useRouteFile';

export type SubmitButtonProps = ComponentProps<typeof Button>;

interface RouteFileActionButtonProps {
  routeFile: RouteFileState;
  /** Shown while there is no file, and once the file has points. */
  submitButton: SubmitButtonProps;
}

/** The form's next action, which depends on the result of parsing the file. */
export const RouteFileActionButton: FC<RouteFileActionButtonProps> = ({ routeFile, submitButton }) => {
  const { t } = useTranslation();
  const result = routeFile.parsedFile?.result;

  const getButtonProps = (): SubmitButtonProps => {
    if (!result || result.status === 'imported') return submitButton;
    if (result.status !== 'needsMapping') {
      return { variant: 'secondary', label: t('routeImport.chooseAnotherFile'), onPress: routeFile.chooseFiles };
    }
    const { columnMapping, isCrsRequired, suggestedCrs } = result;
    const lacksColumn = columnMapping.latColumnIndex === null || columnMapping.lonColumnIndex === null;
    return {
      label: t('routeImport.confirmMapping'),
      disabled: (result.isTable && lacksColumn) || (isCrsRequired && suggestedCrs === null),
      onPress: () => routeFile.applyChoices({ columnMapping, crs: suggestedCrs }),
    };
  };

  return <Button {...getButtonProps()} style={styles.button} />;
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
