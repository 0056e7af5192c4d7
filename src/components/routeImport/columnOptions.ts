import type { TFunction } from 'i18next';
import type { SelectOption } from '@/components/shared/SelectModal';
import type { RouteColumn } from '@/types/routeImport.types';
import { joinLabels } from '@/utils/photoLabels';
import { collapseWhitespace, truncateText } from '@/utils/text';

const MAX_SAMPLE_LENGTH = 24;

/** Returns one option for each column index, captioned with the column's first values. */
export const buildColumnOptions = (columns: RouteColumn[], t: TFunction): SelectOption<number>[] =>
  columns.map(({ header, sampleValues }, index) => ({
    value: index,
    name: header,
    caption:
      joinLabels(sampleValues.map((value) => truncateText(collapseWhitespace(value), MAX_SAMPLE_LENGTH))) ||
      t('routeImport.emptyColumn'),
  }));
