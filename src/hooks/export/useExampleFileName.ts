import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBaseName } from '@/services/fileNames/fileNamePattern';
import { formatLocalDate } from '@/utils/dateRange';

/** Applies `pattern` to an example photo that has a value for every token. */
export const useExampleFileName = (pattern: string): string => {
  const { t } = useTranslation();
  const [date] = useState(() => formatLocalDate(Date.now()));
  return `${formatBaseName(pattern, { ...t('exporting.exampleValues', { returnObjects: true }), date })}.jpg`;
};
