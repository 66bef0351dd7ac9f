import { useListOffersQuery, useListPublicStoresInfiniteQuery } from '../../api/catalogueApi';
import { Icon, InputFrame, Logo, Pressable, Screen, Text } from '../../components';
import { useCommonText } from '../../i18n';
import { useCatalogueText } from '../../i18n/catalogue';
import { useNavigationText } from '../../i18n/navigation';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { createStyles, useIsWide } from '../../theme';
import { CategoryTiles } from './components/CategoryTiles';
import { DeliverToButton } from './components/DeliverToButton';
import { OffersCarousel } from './components/home/OffersCarousel';
import { PlannerCard } from './components/home/PlannerCard';
import { RecentlyViewed } from './components/home/RecentlyViewed';
import { VerifiedStores } from './components/home/VerifiedStores';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const common = useCommonText();
  const navigationText = useNavigationText();
  const t = useCatalogueText();
  const styles = useStyles();
  // On a wide screen the sidebar shows the logo and the name.
  const isWide = useIsWide();
  const governorate = useAppSelector(selectGovernorate);
  const offersQuery = useListOffersQuery({ governorate });
  const storesQuery = useListPublicStoresInfiniteQuery({ verified: true, governorate });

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
      onRefresh={() => Promise.all([offersQuery.refetch(), storesQuery.refetch()])}
    >
      <OffersCarousel query={offersQuery} />
      <CategoryTiles />
      <PlannerCard />
      <VerifiedStores query={storesQuery} />
      <RecentlyViewed />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  searchButton: { marginBottom: spacing.xs, borderRadius: radius.xl, outlineOffset: 1 },
}));
