import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { listGroupMembers, listMatchingMembers } from '@/services/library/libraryGroups';
import type { GroupMember, LibraryCriteria } from '@/types/library.types';
import { useSelection } from './useSelection';

export interface LibrarySelection {
  isSelecting: boolean;
  /** By photo id. */
  selectedPhotos: ReadonlyMap<string, GroupMember>;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  togglePhoto: (photo: GroupMember) => void;
  /** Applies to every matching photo of the group, loaded or not. */
  toggleGroup: (groupKey: string) => void;
}

/** The Library's selection mode. Android's back button ends it. */
export const useLibrarySelection = (criteria: LibraryCriteria): LibrarySelection => {
  const { database, interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedItems, toggleItems, replaceItems } = useSelection<GroupMember>();

  const endSelection = (): void => {
    setIsSelecting(false);
    replaceItems([]);
  };

  const handleBackPress = useEffectEvent(endSelection);
  useEffect(() => {
    if (isSelecting && isFocused) return interceptBackButton(() => handleBackPress());
  }, [interceptBackButton, isSelecting, isFocused]);

  // An action must not apply to a photo that new criteria, or a change on another screen, removed from the result.
  const pruneSelection = useEffectEvent(() => {
    if (selectedItems.size > 0) replaceItems(listMatchingMembers(database, criteria, [...selectedItems.keys()]));
  });
  useEffect(() => {
    if (isFocused) pruneSelection();
  }, [criteria, isFocused]);

  return {
    isSelecting,
    selectedPhotos: selectedItems,
    startSelection: () => setIsSelecting(true),
    endSelection,
    togglePhoto: (photo) => {
      setIsSelecting(true);
      toggleItems([photo]);
    },
    toggleGroup: (groupKey) => toggleItems(listGroupMembers(database, criteria, groupKey)),
  };
};
