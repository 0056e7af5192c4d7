import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { PointBanners } from '@/components/pointDetail/PointBanners';
import { PointMenu } from '@/components/pointDetail/PointMenu';
import { PointSections } from '@/components/pointDetail/PointSections';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FooterBar } from '@/components/shared/FooterBar';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePointButtons } from '@/hooks/missions/usePointButtons';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetPointDetailQuery } from '@/store/missionEndpoints';
import { spacing } from '@/theme/dimensions';
import type { RootScreenProps } from '@/types/navigation.types';

export const PointDetailScreen: FC<RootScreenProps<'PointDetail'>> = ({ navigation, route }) => {
  const query = useGetPointDetailQuery(route.params.pointId);
  const { guideButton, shootButton } = usePointButtons(route.params.pointId);
  usePositionTracking();

  const header = (
    <ScreenHeader
      title={query.data?.point.name ?? ''}
      subtitle={query.data?.mission.name}
      onBack={() => navigation.goBack()}
    >
      {query.data && <PointMenu detail={query.data} />}
    </ScreenHeader>
  );
  return (
    <Screen tone="light" header={header}>
      <QueryView query={query}>
        {(detail) =>
          detail ? (
            <>
              <PointBanners detail={detail} />
              <PointSections detail={detail} />
              <FooterBar style={styles.footer}>
                <ButtonRow buttons={[guideButton, shootButton]} />
              </FooterBar>
            </>
          ) : (
            <NotFoundView recordType="point" />
          )
        }
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
