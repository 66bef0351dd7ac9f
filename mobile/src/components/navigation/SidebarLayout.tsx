import type { ReactNode } from 'react';
import { useIsWide } from '../../theme';
import { Row, Stack } from '../layout/Stack';

/** Shows `sidebar` beside its children on a wide screen. The children stay mounted when the width changes. */
export function SidebarLayout({ sidebar, children }: { sidebar: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Row flex gap="none" align="stretch">
      {isWide && sidebar}
      <Stack flex gap="none">
        {children}
      </Stack>
    </Row>
  );
}
