import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { clearFilters } from '@/store/filtersSlice';
import { useAppDispatch } from '@/store/storeHooks';

export const NoMatchMessage: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <MessageView icon="search-off" title={t('common.noMatchTitle')} message={t('library.noMatchMessage')}>
      <Button label={t('library.showAll')} onPress={() => dispatch(clearFilters())} />
    </MessageView>
  );
};
