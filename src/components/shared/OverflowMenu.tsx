import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { MenuAction } from '@/types/feedback.types';
import { IconButton } from './IconButton';

interface OverflowMenuProps {
  /** What the actions apply to. */
  title: string;
  actions: MenuAction[];
  /** The button's accessibility label, for a screen that has several menus. */
  label?: string;
}

/** The ⋮ button, which opens a sheet of secondary actions. */
export const OverflowMenu: FC<OverflowMenuProps> = ({ title, actions, label }) => {
  const { t } = useTranslation();
  const { showMenu } = useFeedback();
  return (
    <IconButton
      icon="more-vert"
      label={label ?? t('common.moreActions')}
      onPress={() => showMenu({ title, actions })}
    />
  );
};
