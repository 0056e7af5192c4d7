import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TrashList } from '@/components/trash/TrashList';
import { usePageLimit } from '@/hooks/library/usePageLimit';
import { useGetTrashPageQuery } from '@/store/libraryEndpoints';
import { useAppSettings } from '@/store/storeHooks';
import type { RootScreenProps } from '@/types/navigation.types';

export const TrashScreen: FC<RootScreenProps<'Trash'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const { retentionDays } = useAppSettings();
  const { limit, extendLimit } = usePageLimit();
  const query = useGetTrashPageQuery(limit);

  return (
    <Screen header={<ScreenHeader title={t('trash.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(page) =>
          page.totalCount > 0 ? (
            <TrashList page={page} onLoadMore={extendLimit} />
          ) : (
            <MessageView
              icon="delete-outline"
              title={t('trash.noPhotosTitle')}
              message={t('trash.retention', { count: retentionDays })}
            >
              <Button label={t('trash.backToLibrary')} variant="secondary" onPress={() => navigation.goBack()} />
            </MessageView>
          )
        }
      </QueryView>
    </Screen>
  );
};
