import { useEffect, useRef, type FC, type PropsWithChildren } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormLayout } from '@/components/shared/FormLayout';
import type { RouteFileState } from '@/hooks/routeImport/useRouteFile';
import { RouteFileActionButton, type SubmitButtonProps } from './RouteFileActionButton';

interface RouteFileFormProps extends PropsWithChildren {
  routeFile: RouteFileState;
  submitButton: SubmitButtonProps;
}

/** The layout of a form that reads a list of points. */
export const RouteFileForm: FC<RouteFileFormProps> = ({ routeFile, submitButton, children }) => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const parseStatus = routeFile.parsedFile?.result.status;

  // The preview or the rejection appears above the fields that caused it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [parseStatus]);

  return (
    <FormLayout
      scrollRef={scrollRef}
      actions={<RouteFileActionButton routeFile={routeFile} submitButton={submitButton} />}
    >
      {children}
    </FormLayout>
  );
};
