import { getColumnLabel, type ColumnKey } from '@nahar/shared/price-lists/columns';
import { useLanguage } from '../../../../i18n';

export function useFieldLabel(): (key: ColumnKey) => string {
  const language = useLanguage();
  return (key) => getColumnLabel(key, language);
}
