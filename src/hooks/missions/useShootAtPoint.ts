import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { listSeriesPhotos } from '@/services/drafts/draftQueries';
import { setPointId } from '@/store/captureSlice';
import { useAppDispatch } from '@/store/storeHooks';

/** Returns the action that opens Capture linked to a point. A series in progress keeps its own point. */
export const useShootAtPoint = (): ((pointId: string) => void) => {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showToast } = useFeedback();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (pointId) => {
    const [seriesPhoto] = listSeriesPhotos(database);
    if (seriesPhoto && seriesPhoto.pointId !== pointId) showToast({ message: t('capture.finishSeriesFirst') });
    else dispatch(setPointId(pointId));
    navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true });
  };
};
