import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { Button } from './Button';
import { MessageView } from './MessageView';

interface QueryViewProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, then `children` with its data. */
export const QueryView = <Data,>({ query, children }: QueryViewProps<Data>): ReactNode => {
  const { t } = useTranslation();
  const colors = useToneColors();

  if (query.isError) {
    return (
      <MessageView icon="error-outline" title={t('errors.loadFailedTitle')} message={t('errors.unexpected')}>
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </MessageView>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} style={styles.loading} />
    );
  }
  return children(query.data);
};

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
