import { DeferredContent, Icon, InputFrame, Logo, Pressable, Screen, Text } from '../../components';
import { RetryBanner } from '../../components/feedback/RetryBanner';
import { useIsOnline } from '../../hooks/useConnection';
import { useCommonText } from '../../i18n';
import { useCatalogueText } from '../../i18n/catalogue';
import { useNavigationText } from '../../i18n/navigation';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, useIsWide } from '../../theme';
import { CategoryTiles } from './components/CategoryTiles';
import { DeliverToButton } from './components/DeliverToButton';
import { BestValueRow } from './components/home/BestValueRow';
import { EmptyMarketCard } from './components/home/EmptyMarketCard';
import { OffersCarousel } from './components/home/OffersCarousel';
import { PlannerCard } from './components/home/PlannerCard';
import { RecentlyViewed } from './components/home/RecentlyViewed';
import { VerifiedStores } from './components/home/VerifiedStores';
import { BEST_VALUE_FILTERS, useHomeQueries } from './hooks/useHomeQueries';

/** The tab bar paints first, which answers the tap that leaves Sign in. */
export function HomeScreen(props: ScreenProps<'Home'>) {
  return (
    <DeferredContent>
      <HomeContent {...props} />
    </DeferredContent>
  );
}

function HomeContent({ navigation }: ScreenProps<'Home'>) {
  const common = useCommonText();
  const navigationText = useNavigationText();
  const t = useCatalogueText();
  const styles = useStyles();
  // On a wide screen the sidebar shows the logo and the name.
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { queries, isMarketEmpty, error, refetchAll } = useHomeQueries();

  const searchButton = (
    <Pressable onPress={() => navigation.navigate('Search')} style={styles.searchButton}>
      <InputFrame pill>
        <Icon name="magnify" size={22} tone="muted" />
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('search.placeholder')}
        </Text>
      </InputFrame>
    </Pressable>
  );

  return (
    <Screen
      width="wide"
      showBack={false}
      leading={!isWide && <Logo />}
      title={isWide ? navigationText('tabs.Home') : common('appName')}
      subtitle={<DeliverToButton />}
      actions={
        <>
          <CartButton />
          <InboxButton />
        </>
      }
      headerContent={searchButton}
      onRefresh={refetchAll}
    >
      {error !== undefined && isOnline && <RetryBanner error={error} onRetry={refetchAll} />}
      <OffersCarousel query={queries.offers} />
      <CategoryTiles />
      <PlannerCard />
      {isMarketEmpty ? <EmptyMarketCard /> : <VerifiedStores query={queries.stores} />}
      {(['panel', 'battery'] as const).map((category) => (
        <BestValueRow
          key={category}
          title={t(`home.bestValue.${category}`)}
          filters={BEST_VALUE_FILTERS[category]}
          query={queries[category]}
        />
      ))}
      <RecentlyViewed />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  searchButton: { marginBottom: spacing.xs, borderRadius: radius.xl, outlineOffset: 1 },
}));
