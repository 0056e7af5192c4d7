import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import type { RouteFileState } from '@/hooks/routeImport/useRouteFile';
import { describeRejection } from '@/services/routeImport/routeRejectionError';
import type { RouteLayout, RouteParseResult, UnmappedRoute } from '@/types/routeImport.types';
import { ColumnMappingFields } from './ColumnMappingFields';
import { DistantPointsNotice } from './DistantPointsNotice';
import { FarFromJobNotice } from './FarFromJobNotice';
import { ImportNotice } from './ImportNotice';
import { LayerField } from './LayerField';
import { ReadingFields } from './ReadingFields';
import { RowFilterField } from './RowFilterField';
import { SkippedRowsPreview } from './SkippedRowsPreview';

interface RouteFileReviewProps extends PropsWithChildren {
  routeFile: RouteFileState;
}

/** Returns null if no choice of columns or rows could make the layer importable. */
const findRouteLayout = (result: RouteParseResult): RouteLayout | null => {
  if (result.status === 'imported' || result.status === 'needsMapping') return result;
  return 'layout' in result ? result.layout : null;
};

const getQuestionKey = (route: UnmappedRoute): 'columnsRequired' | 'crsRequired' | 'orderRequired' => {
  if (route.areColumnsRequired) return 'columnsRequired';
  return route.isCrsRequired ? 'crsRequired' : 'orderRequired';
};

/** Shows what is wrong or unclear in the file, then its children, then the choices that change how it is read. */
export const RouteFileReview: FC<RouteFileReviewProps> = ({ routeFile, children }) => {
  const { t } = useTranslation();
  const { parsedFile, selectLayer, applyChoices } = routeFile;
  if (!parsedFile) return children;

  const { source, choices, result } = parsedFile;
  const layout = findRouteLayout(result);
  const layer = source.layers.find(({ name }) => name === layout?.layerName);
  const isUnmapped = result.status === 'needsMapping';
  const crs = isUnmapped ? result.suggestedCrs : (choices.crs ?? null);

  return (
    <>
      {source.layerOptions.length > 1 && (
        <LayerField
          layerOptions={source.layerOptions}
          layerName={layer?.name ?? choices.layerName ?? null}
          onChange={selectLayer}
        />
      )}
      {result.status === 'rejected' && <ImportNotice kind="error" message={describeRejection(result)} />}
      {isUnmapped && <ImportNotice kind="question" message={t(`routeImport.${getQuestionKey(result)}`)} />}
      {result.status === 'imported' && (
        <>
          <FarFromJobNotice points={result.points} />
          <DistantPointsNotice
            distantPoints={result.distantPoints}
            areOmitted={choices.omitsDistantPoints ?? false}
            onChange={(omitsDistantPoints) => applyChoices({ omitsDistantPoints })}
          />
        </>
      )}
      {children}
      {layout && layer && (
        <>
          {!isUnmapped && (
            <RowFilterField
              layer={layer}
              columns={layout.columns}
              rowFilter={choices.rowFilter ?? null}
              onChange={(rowFilter) => applyChoices({ rowFilter })}
            />
          )}
          {'skippedRows' in result && <SkippedRowsPreview isTable={layout.isTable} skippedRows={result.skippedRows} />}
          <ReadingFields layout={layout} crs={layout.isCrsRequired ? crs : null} onChange={applyChoices} />
          {!isUnmapped && (
            <CheckboxTile
              label={t('routeImport.swapAxes')}
              isChecked={layout.columnMapping.areAxesSwapped}
              onChange={(areAxesSwapped) =>
                applyChoices({ columnMapping: { ...layout.columnMapping, areAxesSwapped } })
              }
            />
          )}
          <ColumnMappingFields layout={layout} isConfirmed={!isUnmapped} onChange={applyChoices} />
        </>
      )}
    </>
  );
};
