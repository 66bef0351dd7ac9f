import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { isolateText } from '@nahar/shared/text/bidi';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useListSearchSuggestionsQuery } from '../../api/catalogueApi';
import {
  Card,
  Chip,
  ChipRow,
  ListRow,
  ProductImage,
  Screen,
  SearchField,
  SectionTitle,
  Stack,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCommonText, useFormat } from '../../i18n';
import { useCatalogueText } from '../../i18n/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { searchesCleared, searchSubmitted, selectRecentSearches } from '../../store/recentSlice';
import { CategoryTiles } from './components/CategoryTiles';
import { useFilterParams } from './hooks/useFilterParams';
import { useOpenProducts } from './hooks/useOpenProducts';

interface SearchListProps {
  onSearch: (searchText: string) => void;
}

function RecentSearches({ onSearch }: SearchListProps) {
  const common = useCommonText();
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(selectRecentSearches);
  if (searches.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionTitle
        title={t('search.recent')}
        action={{ label: common('clear'), icon: 'close', onPress: () => dispatch(searchesCleared()) }}
      />
      <ChipRow wrap>
        {searches.map((searchText) => (
          <Chip key={searchText} icon="history" label={searchText} onPress={() => onSearch(searchText)} />
        ))}
      </ChipRow>
    </Stack>
  );
}

/** Suggestions are optional: when they fail to load, the typed text can still be searched. */
function Suggestions({ searchText, onSearch }: SearchListProps & { searchText: string }) {
  const t = useCatalogueText();
  const format = useFormat();
  const governorate = useAppSelector(selectGovernorate);
  const { data, isError } = useListSearchSuggestionsQuery({ q: useDebouncedValue(searchText), governorate });
  const suggestions = isError ? [] : data?.items;
  return (
    <Card gap="sm">
      <ListRow
        icon="magnify"
        title={t('search.searchFor', { text: isolateText(searchText) })}
        onPress={() => onSearch(searchText)}
      />
      {suggestions?.map(({ text, category }) => (
        <ListRow
          key={`${category}:${text}`}
          leading={<ProductImage photo={null} category={category} size={40} />}
          title={text}
          maxTitleLines={2}
          subtitle={format.localized(CATEGORY_LABELS[category])}
          onPress={() => onSearch(text)}
        />
      ))}
    </Card>
  );
}

export function SearchScreen() {
  const common = useCommonText();
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const openProducts = useOpenProducts();
  const [typedText, setTypedText] = useState(useFilterParams().filters.q ?? '');
  const searchText = typedText.trim();

  function submitSearch(q: string) {
    if (!q) return;
    Keyboard.dismiss();
    setTypedText(q);
    dispatch(searchSubmitted(q));
    openProducts({ q });
  }

  return (
    <Screen
      title={common('search')}
      headerContent={
        <SearchField
          autoFocus
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={typedText}
          onChangeText={setTypedText}
          onSubmit={() => submitSearch(searchText)}
        />
      }
      width="wide"
    >
      {searchText ? (
        <Suggestions searchText={searchText} onSearch={submitSearch} />
      ) : (
        <>
          <RecentSearches onSearch={submitSearch} />
          <CategoryTiles />
        </>
      )}
    </Screen>
  );
}
