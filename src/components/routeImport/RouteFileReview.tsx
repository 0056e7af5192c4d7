import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import type { MappingChoices, ParsedRouteFile } from '@/hooks/routeImport/useRouteFile';
import { describeRejection } from '@/services/routeImport/describeRejection';
import { findRouteLayout } from '@/services/routeImport/findRouteLayout';
import { ColumnMappingFields } from './ColumnMappingFields';
import { CrsField } from './CrsField';
import { ImportNotice } from './ImportNotice';
import { RoutePreview } from './RoutePreview';
import { SkippedRowsPreview } from './SkippedRowsPreview';

interface RouteFileReviewProps {
  parsedFile: ParsedRouteFile;
  onChange: (choices: MappingChoices) => void;
}

/** Shows what the file holds, or what is wrong with it, and the choices that change how it is read. */
export const RouteFileReview: FC<RouteFileReviewProps> = ({ parsedFile: { request, result }, onChange }) => {
  const { t } = useTranslation();
  const layout = findRouteLayout(result);
  const unmappedRoute = result.status === 'needsMapping' ? result : null;
  const crs = request.crs ?? unmappedRoute?.suggestedCrs ?? null;
  // A chosen system is ignored once the mapped columns hold degrees.
  const isInDegrees = result.status === 'imported' && result.crs === null;
  const isCrsEditable = unmappedRoute ? unmappedRoute.isCrsRequired : crs !== null && !isInDegrees;

  return (
    <>
      {result.status === 'imported' && <RoutePreview route={result} />}
      {result.status === 'rejected' && <ImportNotice isError message={describeRejection(result)} />}
      {unmappedRoute && (
        <ImportNotice
          message={unmappedRoute.areColumnsRequired ? t('routeImport.columnsRequired') : t('routeImport.crsRequired')}
        />
      )}
      {layout && !unmappedRoute && (
        <CheckboxTile
          label={t('routeImport.swapAxes')}
          isChecked={layout.columnMapping.areAxesSwapped}
          onChange={(areAxesSwapped) => onChange({ columnMapping: { ...layout.columnMapping, areAxesSwapped } })}
        />
      )}
      {layout && 'skippedRows' in result && (
        <SkippedRowsPreview format={layout.format} skippedRows={result.skippedRows} />
      )}
      {isCrsEditable && <CrsField crs={crs} onChange={(chosenCrs) => onChange({ crs: chosenCrs })} />}
      {layout && <ColumnMappingFields layout={layout} onChange={(columnMapping) => onChange({ columnMapping })} />}
    </>
  );
};
