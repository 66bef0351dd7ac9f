import type { ReactNode } from 'react';
import { Card, Grid, SectionTitle } from '../../../../components';

const MIN_FIELD_WIDTH = 220;

export function FormSection({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <Card padding="lg">
      <SectionTitle title={title} hint={hint} />
      {children}
    </Card>
  );
}

/** One column of fields on a phone, and two where there is room. */
export function FieldGrid({ children }: { children: ReactNode }) {
  return (
    <Grid minItemWidth={MIN_FIELD_WIDTH} maxColumns={2}>
      {children}
    </Grid>
  );
}
