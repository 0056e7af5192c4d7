import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { readLogoUri, writeSurveyorProfile, type SurveyorProfile } from '@/services/settings/surveyorProfile';
import { encodeLogo } from '@/services/stamp/encodeLogo';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch, useAppSettings } from '@/store/storeHooks';

interface SurveyorProfileForm {
  profile: SurveyorProfile;
  isDirty: boolean;
  editProfile: (values: Partial<SurveyorProfile>) => void;
  chooseLogo: () => void;
  saveProfile: () => void;
}

/** Holds the edits until `saveProfile`, which calls `onSaved` if the write succeeds. */
export const useSurveyorProfile = (onSaved: () => void): SurveyorProfileForm => {
  const services = useServices();
  const { runAction } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const dispatch = useAppDispatch();
  const { surveyorName, companyName } = useAppSettings();
  const [savedProfile] = useState(() => ({ surveyorName, companyName, logoUri: readLogoUri(services) }));
  const [profile, setProfile] = useState(savedProfile);
  const editProfile = (values: Partial<SurveyorProfile>): void => setProfile((current) => ({ ...current, ...values }));

  return {
    profile,
    isDirty: !isDeepEqual(profile, savedProfile),
    editProfile,
    chooseLogo: () =>
      runSingleFlight(async () => {
        const file = await services.pickFile();
        if (file) editProfile({ logoUri: await encodeLogo(services.graphics, file) });
      }),
    saveProfile: () =>
      runAction(() => {
        dispatch(replaceSettings(writeSurveyorProfile(services, profile)));
        onSaved();
      }),
  };
};
