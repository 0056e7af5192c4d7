import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { registerLaunch } from '@/services/capture/welcomeHint';
import { useIsNotebookEmptyQuery } from '@/store/captureEndpoints';
import { palette } from '@/theme/palette';
import { ViewfinderPrompt } from './ViewfinderPrompt';

/** Introduces missions and templates during the first launch, until the user closes it or creates anything. */
export const WelcomeHint: FC = () => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: isEmpty } = useIsNotebookEmptyQuery(undefined, { skip: !isOpen });

  useEffect(() => {
    registerLaunch(services).then(setIsOpen, () => setIsOpen(false));
  }, [services]);

  if (!isOpen || !isEmpty) return null;
  return (
    <ViewfinderPrompt
      message={t('capture.welcome')}
      color={palette.white}
      buttons={[
        { variant: 'secondary', label: t('capture.dismissWelcome'), onPress: () => setIsOpen(false) },
        { label: t('capture.importList'), onPress: () => navigation.navigate('NewMission') },
      ]}
    />
  );
};
