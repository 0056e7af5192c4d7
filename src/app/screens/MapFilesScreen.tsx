import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MapFileCard } from '@/components/mapFiles/MapFileCard';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useImportMapFile } from '@/hooks/mapFiles/useImportMapFile';
import { useMapFileSummaries } from '@/hooks/mapFiles/useMapFileSummaries';
import { spacing } from '@/theme/dimensions';
import type { RootScreenProps } from '@/types/navigation.types';

export const MapFilesScreen: FC<RootScreenProps<'MapFiles'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const query = useMapFileSummaries();
  const importMapFile = useImportMapFile(({ name }) => showToast({ message: t('mapFiles.imported', { name }) }));

  return (
    <Screen header={<ScreenHeader title={t('mapFiles.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <MessageView icon="map" title={t('mapFiles.none')} message={t('mapFiles.introduction')} />
          ) : (
            <ScrollContent>
              {summaries.map((summary) => (
                <MapFileCard key={summary.mapFile.id} summary={summary} />
              ))}
              <AppText variant="caption" color="caption">
                {t('mapFiles.notBackedUp')}
              </AppText>
            </ScrollContent>
          )
        }
      </QueryView>
      <FooterBar style={styles.footer}>
        <Button icon="file-open" label={t('mapFiles.import')} onPress={importMapFile} />
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { padding: spacing.md },
});
