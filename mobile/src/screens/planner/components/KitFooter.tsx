import type { Kit } from '@nahar/shared/planner/kit';
import { Price, Row, Stack, Text } from '../../../components';
import { useKitsText } from '../../../i18n/kits';
import { useIsWide } from '../../../theme';
import { useKitTitle } from '../hooks/useKitTitle';
import { AddKitButton } from './AddKitButton';

/** Names the kit and its price, because its card may be scrolled out of view. */
export function KitFooter({ kit }: { kit: Kit }) {
  const t = useKitsText();
  const title = useKitTitle(kit);
  const isWide = useIsWide();
  const Layout = isWide ? Row : Stack;
  return (
    <Layout gap={isWide ? 'lg' : 'xs'}>
      <Row flex={isWide}>
        <Stack flex gap="none">
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {t('installationExcluded')}
          </Text>
        </Stack>
        <Price amountIqd={kit.totalIqd} />
      </Row>
      <Stack flex={isWide}>
        <AddKitButton kit={kit} label={t('addToCart')} />
      </Stack>
    </Layout>
  );
}
