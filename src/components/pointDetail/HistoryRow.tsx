import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describePhotoCount, describeSurvey, formatVisitDateTime } from '@/components/points/pointLabels';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { HistoryEntry } from '@/types/pointDetail.types';
import { joinLabels } from '@/utils/photoLabels';

interface HistoryRowProps {
  pointId: string;
  entry: HistoryEntry;
}

/** A visit is shown whole. An entry with a survey opens it. */
export const HistoryRow: FC<HistoryRowProps> = ({ pointId, entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visit, record } = entry;
  const dateText = formatVisitDateTime(entry.createdAt);
  const visitTitle = visit && (visit.outcome ? t(`missions.pointStatus.${visit.outcome}`) : t('point.unticked'));
  const title = visitTitle ?? (record && describeSurvey(record, t));
  const defectCount = record?.survey.defectCount ?? 0;
  const caption = joinLabels([
    record && describePhotoCount(record.photos.length, t),
    defectCount > 0 && t('missions.defectCount', { count: defectCount }),
    entry.surveyorName,
  ]);

  const row = (
    <DetailRow
      label={dateText}
      value={
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          {visit && visit.comment !== '' && <AppText>{visit.comment}</AppText>}
          {caption !== '' && (
            <AppText variant="caption" color="caption">
              {caption}
            </AppText>
          )}
        </View>
      }
      aside={record && <Icon name="chevron-right" />}
    />
  );
  if (!record) return row;
  return (
    <Touchable
      label={joinLabels([title, dateText])}
      accessibilityHint={joinLabels([visit?.comment, caption])}
      onPress={() => navigation.navigate('HistoryEntry', { pointId, entryId: entry.id })}
    >
      {row}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
