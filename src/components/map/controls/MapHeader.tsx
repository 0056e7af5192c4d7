import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { SelectModal } from '@/components/shared/SelectModal';
import { Touchable } from '@/components/shared/Touchable';
import type { MapBaseState } from '@/hooks/map/useMapBase';
import { MARKER_LAYERS, type LayerChoices } from '@/services/map/layerChoices';
import type { MapPoint } from '@/services/map/searchMapPoints';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Mission } from '@/types/mission.types';
import { PointSearchModal } from './PointSearchModal';

const WARNING_STATUSES: MapBaseState['status'][] = ['tilesUnavailable', 'fileUnavailable', 'fileFailed'];

interface MapHeaderProps {
  choices: LayerChoices;
  missions: Pick<Mission, 'id' | 'name'>[];
  base: MapBaseState;
  onMissionSelect: (missionId: string | null) => void;
  onPointSelect: (point: MapPoint) => void;
}

/** The mission selector, what the map shows or why its tiles are missing, and the search. */
export const MapHeader: FC<MapHeaderProps> = ({ choices, missions, base, onMissionSelect, onPointSelect }) => {
  const { t } = useTranslation();
  const [openModal, setOpenModal] = useState<'missions' | 'search' | null>(null);
  const title = missions.find(({ id }) => id === choices.missionId)?.name ?? t('map.allMissions');
  const status = t(`map.status.${base.status}`, { name: base.mapFile?.name });
  const hiddenLayerCount = MARKER_LAYERS.length - choices.markerLayers.length + Number(!choices.hasLines);
  const closeModal = (): void => setOpenModal(null);

  return (
    <View style={styles.header}>
      <Touchable
        label={t('map.chooseMission', { title })}
        accessibilityHint={status}
        style={styles.titles}
        onPress={() => setOpenModal('missions')}
      >
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <Icon name="expand-more" />
        </View>
        <AppText
          aria-live="polite"
          variant="caption"
          color="accent"
          numberOfLines={base.status === 'file' ? 1 : 2}
          style={WARNING_STATUSES.includes(base.status) && styles.warning}
        >
          {status}
        </AppText>
        {hiddenLayerCount > 0 && (
          <AppText variant="small" color="accent">
            {t('map.hiddenLayerCount', { count: hiddenLayerCount })}
          </AppText>
        )}
      </Touchable>
      {missions.length > 0 && (
        <IconButton icon="search" label={t('map.searchPoints')} onPress={() => setOpenModal('search')} />
      )}
      {openModal === 'missions' && (
        <SelectModal
          title={t('map.missionTitle')}
          options={[
            { value: null, name: t('map.allMissions') },
            ...missions.map(({ id, name }) => ({ value: id, name })),
          ]}
          value={choices.missionId}
          onSelect={(missionId) => {
            closeModal();
            onMissionSelect(missionId);
          }}
          onClose={closeModal}
        />
      )}
      {openModal === 'search' && (
        <PointSearchModal
          missionId={choices.missionId}
          scopeName={title}
          onSelect={(point) => {
            closeModal();
            onPointSelect(point);
          }}
          onClose={closeModal}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  warning: { color: palette.fair },
});
