import { Children, Fragment, type ReactNode } from 'react';
import { Card, Divider, SectionTitle } from '../../../components';

/** A card of rows with a divider between each two. */
export function ProfileSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {title !== undefined && <SectionTitle title={title} />}
      <Card gap="sm">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
