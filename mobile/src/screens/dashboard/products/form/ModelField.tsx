import type { ModelSuggestion } from '@nahar/shared/catalogue/listing';
import { LIMITS } from '@nahar/shared/limits';
import { isolateText } from '@nahar/shared/text/bidi';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useListModelSuggestionsQuery } from '../../../../api/storeProductsApi';
import { Badge, Card, ListRow, Stack, Text } from '../../../../components';
import { FormTextField } from '../../../../components/forms';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useDashboardStore } from '../../useDashboardStore';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { applyModelSuggestion, type ProductFormValues } from './productFormValues';

const MIN_QUERY_LENGTH = 2;
const VISIBLE_SUGGESTION_COUNT = 4;

export function ModelField() {
  const t = useStoreProductsText();
  const getLabel = useFieldLabel();
  const { storeId } = useDashboardStore();
  const { values, setValues } = useFormikContext<ProductFormValues>();
  const [typedText, setTypedText] = useState('');
  const [suggestedTitle, setSuggestedTitle] = useState('');
  const q = useDebouncedValue(typedText.trim().slice(0, LIMITS.searchLength));
  const isSearching = typedText !== '' && q.length >= MIN_QUERY_LENGTH;
  const { data } = useListModelSuggestionsQuery(
    { storeId, q, category: values.category },
    { skip: !isSearching },
  );
  const suggestions = (isSearching && data?.items.slice(0, VISIBLE_SUGGESTION_COUNT)) || [];

  function chooseSuggestion(suggestion: ModelSuggestion) {
    const hasOwnTitle = values.title !== '' && values.title !== suggestedTitle;
    void setValues(applyModelSuggestion(values, suggestion, hasOwnTitle));
    setSuggestedTitle(suggestion.title);
    setTypedText('');
  }

  return (
    <Stack gap="sm">
      <FormTextField
        optional
        name="modelKey"
        label={getLabel('modelKey')}
        hint={t('form.modelHint')}
        icon="magnify"
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
      {suggestions.length > 0 && (
        <Card highlighted gap="sm" label={t('form.suggestions')}>
          <Text variant="caption" weight="bold" tone="accent">
            {t('form.suggestions')}
          </Text>
          {suggestions.map((suggestion) => (
            <ListRow
              key={`${suggestion.modelKey}:${suggestion.saleUnit}`}
              title={suggestion.modelKey}
              subtitle={isolateText(suggestion.title)}
              trailing={<Badge label={t('form.storeCount', { count: suggestion.storeCount })} />}
              onPress={() => chooseSuggestion(suggestion)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
