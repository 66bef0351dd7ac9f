import { getColumnOptions } from '@nahar/shared/price-lists/column-values';
import type { ColumnKey } from '@nahar/shared/price-lists/columns';
import type { Option } from '../../../../components';
import { useLanguage } from '../../../../i18n';

export function useFieldOptions(): (key: ColumnKey) => Option<string>[] {
  const language = useLanguage();
  return (key) =>
    Object.entries(getColumnOptions(key) ?? {}).map(([value, label]) => ({ value, label: label[language] }));
}
