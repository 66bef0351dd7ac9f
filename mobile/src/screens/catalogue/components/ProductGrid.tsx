import type { ProductCard } from '@nahar/shared/catalogue/types';
import { createContext, memo, useContext, useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AsyncContent,
  getVisibleData,
  Grid,
  PagedListFooter,
  PullToRefresh,
  Skeleton,
  Stack,
  usePagedItems,
  type PagedQuery,
} from '../../../components';
import { VirtualGrid } from '../../../components/lists/VirtualGrid';
import { useCommonText } from '../../../i18n';
import { createStyles } from '../../../theme';
import { ProductTile } from './ProductTile';

const PHONE_TILE_WIDTH = 136;
const TABLET_TILE_WIDTH = 180;
const TABLET_WINDOW_WIDTH = 600;
const SKELETON_TILE_HEIGHT = 232;
const SKELETON_TILE_COUNT = 10;
/** Rows stay mounted for this many viewport heights around the visible ones. */
const WINDOW_SIZE = 7;

interface ProductGridProps {
  query: PagedQuery<ProductCard>;
  header: ReactNode;
  empty: ReactNode;
  /** Shown under the header in place of the products. */
  replacement?: ReactNode;
  showDeliveredPrice?: boolean;
}

/** Passed as a prop, a changed header would re-render every row of the list. */
const HeaderContext = createContext<ReactNode>(null);

function GridHeader() {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.section}>
      {useContext(HeaderContext)}
    </Stack>
  );
}

const TileGrid = memo(function TileGrid({
  query,
  empty,
  replacement,
  showDeliveredPrice,
}: Omit<ProductGridProps, 'header'>) {
  const t = useCommonText();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { items, loadMore } = usePagedItems(query);
  const tileWidth =
    (width < TABLET_WINDOW_WIDTH ? PHONE_TILE_WIDTH : TABLET_TILE_WIDTH) * Math.max(1, fontScale);
  const showsProducts = !replacement && getVisibleData(query) !== undefined;

  const skeleton = (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Grid minItemWidth={tileWidth}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={SKELETON_TILE_HEIGHT} />
        ))}
      </Grid>
    </View>
  );

  return (
    <VirtualGrid
      data={showsProducts ? items : []}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => (
        <ProductTile product={item} showDeliveredPrice={showDeliveredPrice} showCompareToggle />
      )}
      itemDimension={tileWidth}
      ListHeaderComponent={GridHeader}
      ListEmptyComponent={
        <Stack style={styles.section}>
          {replacement || (
            <AsyncContent query={query} skeleton={skeleton}>
              {() => empty}
            </AsyncContent>
          )}
        </Stack>
      }
      ListFooterComponent={
        <View style={styles.section}>{showsProducts && <PagedListFooter query={query} />}</View>
      }
      onEndReached={showsProducts ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      initialNumToRender={4}
      windowSize={WINDOW_SIZE}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      keyboardShouldPersistTaps="handled"
    />
  );
});

/** An endless, virtualised grid of products under a header that scrolls with it. */
export function ProductGrid({ header, ...gridProps }: ProductGridProps) {
  // A tapped filter paints before the tiles are replaced, and a new page renders without blocking a tap.
  const deferredGridProps = useDeferredValue(gridProps);
  return (
    <HeaderContext value={header}>
      <TileGrid {...deferredGridProps} />
    </HeaderContext>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
