import type { ReactNode } from 'react';
import { Card, Price, Row, SectionTitle, Stack, Text } from '../../../../components';
import { ShareBar } from './ShareBar';

interface RankingCardProps {
  title: string;
  totalIqd: number;
  entries: { key: string; name: string; caption: string; amountIqd: number; image?: ReactNode }[];
}

/** The phone layout of a sales table. */
export function RankingCard({ title, totalIqd, entries }: RankingCardProps) {
  return (
    <Card label={title}>
      <SectionTitle title={title} />
      {entries.map(({ key, name, caption, amountIqd, image }) => (
        <Row key={key} gap="md">
          {image}
          <Stack flex gap="none">
            <Text variant="label" numberOfLines={2} userText>
              {name}
            </Text>
            <Row wrap gap="none" justify="between">
              <Text variant="caption" tone="muted">
                {caption}
              </Text>
              <Price size="small" amountIqd={amountIqd} />
            </Row>
            <ShareBar amountIqd={amountIqd} totalIqd={totalIqd} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
