import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { formatVisitDateTime } from '@/components/points/pointLabels';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import { Touchable } from '@/components/shared/Touchable';
import { pairAnswers, pairPhotos } from '@/services/surveys/previousSurvey';
import type { Photo } from '@/types/photo.types';
import type { SurveyComparison } from '@/types/pointDetail.types';
import { describePhoto, joinLabels } from '@/utils/photoLabels';
import { ComparisonRow } from './ComparisonRow';
import { FieldValue } from './FieldValue';

interface ComparisonSectionProps {
  comparison: SurveyComparison;
}

/** The answers and photos of the repeated mission, beside those of this one. */
export const ComparisonSection: FC<ComparisonSectionProps> = ({ comparison }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { previousMissionName, before, after } = comparison;
  const photoPairs = pairPhotos(before, after);
  const photoIds = photoPairs.flatMap((pair) => [pair.before?.id, pair.after?.id]).filter((id) => id !== undefined);

  const renderHeading = (title: string, caption: string): ReactNode => (
    <View style={styles.fill}>
      <AppText variant="badge">{title}</AppText>
      <AppText variant="caption" color="caption">
        {caption}
      </AppText>
    </View>
  );

  const renderPhoto = (photo: Photo | null): ReactNode =>
    photo && (
      <Touchable
        label={describePhoto(photo)}
        style={styles.fill}
        onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, list: { photoIds } })}
      >
        <PhotoThumbnail photo={photo} size="100%" />
      </Touchable>
    );

  return (
    <Section title={t('point.comparisonSection')}>
      <ComparisonRow
        label={null}
        before={renderHeading(
          t('point.before'),
          joinLabels([formatVisitDateTime(before.survey.createdAt), previousMissionName]),
        )}
        after={renderHeading(
          t('point.after'),
          after ? formatVisitDateTime(after.survey.createdAt) : t('point.notSurveyedYet'),
        )}
      />
      {pairAnswers(before, after).map((pair, index) => (
        <ComparisonRow
          key={index}
          label={pair.label}
          before={pair.before && <FieldValue {...pair.before} />}
          after={pair.after && <FieldValue {...pair.after} />}
        />
      ))}
      {photoPairs.map((pair, index) => (
        <ComparisonRow
          key={index}
          label={pair.label ?? t('point.additionalPhoto')}
          before={renderPhoto(pair.before)}
          after={renderPhoto(pair.after)}
        />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
