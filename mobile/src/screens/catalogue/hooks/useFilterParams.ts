import { productsQuerySchema, type ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { useNavigation, useRoute, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useMemo } from 'react';

const filtersSchema = productsQuerySchema.omit(['cursor', 'limit']);

export interface FilterProps {
  filters: ProductFilters;
  /** Merges `changes` into the filters. An undefined value removes its filter. */
  onChange: (changes: ProductFilters) => void;
}

/** Casts each parameter by itself, so that a malformed one in a link is ignored and the others apply. */
function parseFilters(params: object): ProductFilters {
  const filterNames = Object.keys(filtersSchema.fields).filter((name) => name in params);
  const entries = filterNames.flatMap((name) => {
    try {
      const value: unknown = filtersSchema.validateSyncAt(name, params);
      return value === undefined || value === '' || value === false ? [] : [[name, value]];
    } catch {
      return [];
    }
  });
  return Object.fromEntries(entries);
}

/** Keeps the filters in the route's parameters, and therefore in the URL. */
export function useFilterParams(): FilterProps {
  const { params } = useRoute();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const filters = useMemo(() => parseFilters(params ?? {}), [params]);
  return { filters, onChange: navigation.setParams };
}
