import { useEffect, useRef, type ComponentProps, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import type { RouteFileState } from '@/hooks/routeImport/useRouteFile';

type ButtonProps = ComponentProps<typeof Button>;

interface RouteFileFormProps extends PropsWithChildren {
  routeFile: RouteFileState;
  /** Shown while there is no file, and once the file has points. */
  submitButton: ButtonProps;
}

/** The layout of a form that reads a list of points. Its action depends on the result of parsing the file. */
export const RouteFileForm: FC<RouteFileFormProps> = ({ routeFile, submitButton, children }) => {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const result = routeFile.parsedFile?.result;

  // The preview or the rejection appears above the fields that caused it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [result?.status]);

  const getButtonProps = (): ButtonProps => {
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

  return (
    <FormLayout scrollRef={scrollRef} actions={<Button {...getButtonProps()} style={styles.button} />}>
      {children}
    </FormLayout>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
