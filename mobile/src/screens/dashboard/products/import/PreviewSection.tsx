import { Fragment, useState, type ReactNode } from 'react';
import { Badge, Button, CollapsibleSection, Divider, Row, Stack, Text } from '../../../../components';
import { useCommonText, useFormat } from '../../../../i18n';
import { usePriceListsText } from '../../../../i18n/priceLists';
import type { Tone } from '../../../../theme';

const INITIAL_ENTRY_COUNT = 10;
const ENTRIES_PER_PAGE = 50;

interface PreviewEntry {
  row: number;
  /** Set when the entry stands for a group of rows. */
  rows?: number[];
}

interface PreviewSectionProps<Entry> {
  title: string;
  tone: Tone;
  /** Covers the first rows of `totalCount`. */
  entries: Entry[];
  totalCount: number;
  renderEntry: (entry: Entry) => ReactNode;
}

function countRows({ rows }: PreviewEntry): number {
  return rows?.length ?? 1;
}

export function PreviewSection<Entry extends PreviewEntry>(props: PreviewSectionProps<Entry>) {
  const { title, tone, entries, totalCount, renderEntry } = props;
  const t = usePriceListsText();
  const common = useCommonText();
  const format = useFormat();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const hasMore = visibleCount < entries.length;
  const listedCount = entries.reduce((sum, entry) => sum + countRows(entry), 0);
  if (totalCount === 0) return null;

  return (
    <CollapsibleSection title={`${title} (${format.number(totalCount)})`}>
      {entries.slice(0, visibleCount).map((entry, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row align="start" gap="md">
            <Stack flex gap="xs">
              {renderEntry(entry)}
            </Stack>
            <Badge
              tone={tone}
              label={
                countRows(entry) > 1
                  ? t('rowCount', { count: countRows(entry) })
                  : t('row', { row: entry.row })
              }
            />
          </Row>
        </Fragment>
      ))}
      {hasMore && (
        <Button
          variant="text"
          label={common('showMore')}
          onPress={() => setVisibleCount(visibleCount + ENTRIES_PER_PAGE)}
        />
      )}
      {!hasMore && listedCount < totalCount && (
        <Text variant="caption" tone="muted" align="center">
          {t('truncated', { shown: format.number(listedCount), total: format.number(totalCount) })}
        </Text>
      )}
    </CollapsibleSection>
  );
}
