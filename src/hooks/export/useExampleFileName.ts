import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBaseName, type FileNameValues } from '@/services/fileNames/fileNamePattern';
import { formatLocalDate } from '@/utils/dateRange';

/** Applies `pattern` to an example photo that has `knownValues`, and a value for every other fixed token. */
export const useExampleFileName = (pattern: string, knownValues: FileNameValues): string => {
  const { t } = useTranslation();
  const [date] = useState(() => formatLocalDate(Date.now()));
  return `${formatBaseName(pattern, { ...t('delivery.exampleValues', { returnObjects: true }), date, ...knownValues })}.jpg`;
};
