import { useEffect, useState } from 'react';
import { SearchField } from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import type { FilterProps } from '../../hooks/useFilterParams';

/** A search field that sets the `q` filter once typing pauses. */
export function SearchFilter({ label, filters, onChange }: FilterProps & { label: string }) {
  const appliedText = filters.q ?? '';
  const [draft, setDraft] = useState({ text: appliedText, appliedText });
  const debouncedText = useDebouncedValue(draft.text.trim());

  if (draft.appliedText !== appliedText) {
    // A change that did not come from this field, such as "Clear filters", replaces the typed text.
    setDraft({ text: appliedText === debouncedText ? draft.text : appliedText, appliedText });
  }

  useEffect(() => {
    onChange({ q: debouncedText || undefined });
  }, [debouncedText, onChange]);

  return (
    <SearchField label={label} value={draft.text} onChangeText={(text) => setDraft({ text, appliedText })} />
  );
}
