import { useDispatch, useSelector } from 'react-redux';
import type { AppSettings } from '@/types/appSettings.types';
import type { AppStore, RootState } from './createAppStore';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppSettings = (): AppSettings => useAppSelector((state) => state.settings);
