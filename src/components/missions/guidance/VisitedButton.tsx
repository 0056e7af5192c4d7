import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';

interface VisitedButtonProps {
  variant: 'primary' | 'secondary';
  onPress: () => void;
}

/** "Mark visited", shortened to fit beside a message and a second button. */
export const VisitedButton: FC<VisitedButtonProps> = (buttonProps) => {
  const { t } = useTranslation();
  return <Button {...buttonProps} icon="check" label={t('missions.visited')} aria-label={t('missions.markVisited')} />;
};
