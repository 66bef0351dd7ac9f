import type { ProductFacets } from '@nahar/shared/catalogue/listing';
import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import type { BatteryType, Category } from '@nahar/shared/catalogue/types';
import { getWattBands, isWithinWattRange } from '@nahar/shared/catalogue/watt-bands';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { buildListingSource, buildPlanComment } from './listing-source';
import { foldBrand } from './search/tokenize-text';

/** The number of products that share one combination of facet values. */
interface FacetGroup {
  category: Category;
  batteryType: BatteryType | null;
  watts: number | null;
  brandKey: string;
  brand: string;
  count: number;
}

type FacetFilter = 'category' | 'batteryType' | 'watts' | 'brand';

/** Counts in one scan, under the filters that have no facet. The other filters are applied to the groups. */
async function selectFacetGroups(
  { database }: ServerContext,
  filters: ProductFilters,
): Promise<FacetGroup[]> {
  const { category, batteryType, minWatts, maxWatts, brand, ...commonFilters } = filters;
  // A category page offers no other categories, so it need not scan them. A search or a store page does.
  const isCategoryPage = !filters.q && !filters.storeId;
  const { rows } = await sql<{ groups: FacetGroup[] | null }>`
    ${buildPlanComment(commonFilters)}
    select json_agg(groups) as groups from (
      select category, battery_type as "batteryType", watts, brand_key as "brandKey", brand, count(*)
      from ${buildListingSource(isCategoryPage ? { ...commonFilters, category } : commonFilters)}
      group by category, battery_type, watts, brand_key, brand
    ) as groups
  `.execute(database);
  return rows[0]?.groups ?? [];
}

function createGroupPredicates(filters: ProductFilters): Record<FacetFilter, (group: FacetGroup) => boolean> {
  const hasWattRange = filters.minWatts !== undefined || filters.maxWatts !== undefined;
  const brandKey = filters.brand ? foldBrand(filters.brand) : undefined;
  return {
    category: (group) => !filters.category || group.category === filters.category,
    batteryType: (group) => !filters.batteryType || group.batteryType === filters.batteryType,
    watts: (group) => !hasWattRange || (group.watts !== null && isWithinWattRange(group.watts, filters)),
    brand: (group) => brandKey === undefined || group.brandKey === brandKey,
  };
}

function sumCountsBy(
  groups: FacetGroup[],
  getValue: (group: FacetGroup) => string | number | null | undefined,
): Record<string, number> {
  const counts = new Map<string | number, number>();
  for (const group of groups) {
    const value = getValue(group);
    if (value) counts.set(value, (counts.get(value) ?? 0) + group.count);
  }
  return Object.fromEntries(counts);
}

/** Stores spell a brand in several ways. The spelling of its largest group names it. */
function countBrands(groups: FacetGroup[]): Record<string, number> {
  const smallestFirst = groups.toSorted((first, second) => first.count - second.count);
  const namesByKey = new Map(smallestFirst.map(({ brandKey, brand }) => [brandKey, brand]));
  return sumCountsBy(groups, ({ brandKey }) => brandKey && namesByKey.get(brandKey));
}

export async function countFacets(
  context: ServerContext,
  filters: ProductFilters,
): Promise<{ total: number; facets: ProductFacets }> {
  const groups = await selectFacetGroups(context, filters);
  const predicates = Object.entries(createGroupPredicates(filters));
  const filterGroups = (ignoredFilter?: FacetFilter) =>
    groups.filter((group) =>
      predicates.every(([filter, matches]) => filter === ignoredFilter || matches(group)),
    );

  const wattGroups = filterGroups('watts');
  const bands = getWattBands(filters.category);
  return {
    total: filterGroups().reduce((sum, group) => sum + group.count, 0),
    facets: {
      category: sumCountsBy(filterGroups('category'), (group) => group.category),
      batteryType: sumCountsBy(filterGroups('batteryType'), (group) => group.batteryType),
      wattBand: sumCountsBy(
        wattGroups,
        ({ watts }) => watts && bands.find((band) => isWithinWattRange(watts, band))?.key,
      ),
      watts: sumCountsBy(wattGroups, (group) => group.watts),
      brand: countBrands(filterGroups('brand')),
    },
  };
}
