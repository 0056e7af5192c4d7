import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { listGroupMembers, listSelectedPhotos } from '@/services/library/selectionQueries';
import { endLibrarySelection, startLibrarySelection } from '@/store/librarySelectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { GroupMember, LibraryCriteria, SelectedPhoto } from '@/types/library.types';
import { useSelection } from './useSelection';

export interface LibrarySelection {
  isSelecting: boolean;
  /** By photo id. */
  selectedPhotos: ReadonlyMap<string, SelectedPhoto>;
  /** How many of them the current search and filters exclude. */
  hiddenCount: number;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  togglePhoto: (photo: GroupMember) => void;
  /** Applies to every matching photo of the group, loaded or not. */
  toggleGroup: (groupKey: string) => void;
}

/** The Library's selection mode. A new search keeps the selection, and Android's back button ends it. */
export const useLibrarySelection = (criteria: LibraryCriteria): LibrarySelection => {
  const services = useServices();
  const { interceptBackButton } = services;
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const isSelecting = useAppSelector((state) => state.librarySelection.isSelecting);
  const { selectedItems, toggleItems, replaceItems } = useSelection<SelectedPhoto>();
  if (!isSelecting && selectedItems.size > 0) replaceItems([]);

  useEffect(() => {
    if (isSelecting && isFocused) return interceptBackButton(() => dispatch(endLibrarySelection()));
  }, [dispatch, interceptBackButton, isSelecting, isFocused]);

  // New criteria hide or regroup selected photos, and another screen can trash them.
  const refreshSelection = useEffectEvent(() => {
    if (selectedItems.size > 0) replaceItems(listSelectedPhotos(services, criteria, [...selectedItems.keys()]));
  });
  useEffect(() => {
    if (isFocused) refreshSelection();
  }, [criteria, isFocused]);

  return {
    isSelecting,
    selectedPhotos: selectedItems,
    hiddenCount: [...selectedItems.values()].filter(({ isHidden }) => isHidden).length,
    startSelection: () => dispatch(startLibrarySelection()),
    endSelection: () => dispatch(endLibrarySelection()),
    togglePhoto: (photo) => {
      dispatch(startLibrarySelection());
      toggleItems([photo]);
    },
    toggleGroup: (groupKey) => toggleItems(listGroupMembers(services, criteria, groupKey)),
  };
};
