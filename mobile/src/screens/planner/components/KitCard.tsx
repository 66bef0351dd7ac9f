import { BATTERY_TYPE_LABELS } from '@nahar/shared/catalogue/labels';
import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Kit, KitLine } from '@nahar/shared/planner/kit';
import { isolateText } from '@nahar/shared/text/bidi';
import {
  Badge,
  Card,
  Divider,
  IconDisc,
  Pressable,
  Price,
  Row,
  Stack,
  StoreAvatar,
  Text,
  VerifiedBadge,
} from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useKitsText } from '../../../i18n/kits';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { createStyles } from '../../../theme';
import { formatKw, formatKwh } from '../format';
import { useKitTitle } from '../hooks/useKitTitle';
import { countKitStores } from '../kitLines';
import { AddKitButton } from './AddKitButton';
import { Note } from './Note';

const AVATAR_SIZE = 36;

interface KitCardProps {
  kit: Kit;
  governorate: Governorate;
  /** Set on the alternative to the kit that the footer adds. Such a card has its own button. */
  savingIqd?: number;
}

function KitHeading({ kit, savingIqd }: Omit<KitCardProps, 'governorate'>) {
  const t = useKitsText();
  const format = useFormat();
  const title = useKitTitle(kit);
  const soleStore = countKitStores(kit) === 1 ? kit.panel.product.store : null;
  return (
    <Row>
      {soleStore ? (
        <StoreAvatar store={soleStore} size={AVATAR_SIZE} />
      ) : (
        <IconDisc name="storefront-outline" tone="info" size={AVATAR_SIZE} />
      )}
      <Row flex gap="xs">
        <Text variant="subheading">{title}</Text>
        {soleStore?.verified && <VerifiedBadge />}
      </Row>
      <Badge
        tone="success"
        label={savingIqd ? t('saving', { amount: format.number(savingIqd) }) : t('inStock')}
      />
    </Row>
  );
}

function KitLineRow({ line, label, showStore }: { line: KitLine; label: string; showStore: boolean }) {
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id: productId, title, store } = line.product;
  const details = showStore ? [store.name, title] : [title];
  return (
    <Pressable onPress={() => navigation.push('Product', { productId })} style={styles.line}>
      <Row justify="between" align="start">
        <Text flex variant="small">
          {label}
        </Text>
        <Text variant="small" weight="bold">
          {format.number(line.totalIqd)}
        </Text>
      </Row>
      <Text variant="caption" tone="muted" numberOfLines={1} userText>
        {details.map(isolateText).join(' · ')}
      </Text>
    </Pressable>
  );
}

export function KitCard({ kit, governorate, savingIqd }: KitCardProps) {
  const t = useKitsText();
  const common = useCommonText();
  const format = useFormat();
  const title = useKitTitle(kit);
  const { panel, battery, inverter, seriesCount, bankVolts: volts } = kit;
  const isMultiStore = countKitStores(kit) > 1;
  const isAlternative = savingIqd !== undefined;
  const batteryType = battery.product.batteryType ?? 'lithium';
  const panelLabel = t('panels', { count: panel.qty, watts: kit.arrayWatts / panel.qty });
  const batteryLabel = t('batteries', {
    count: battery.qty,
    type: format.localized(BATTERY_TYPE_LABELS[batteryType]).toLowerCase(),
    energy: formatKwh(kit.batteryWh),
  });
  const inverterLabel = t('inverter', { volts, power: formatKw(inverter.product.watts ?? 0) });

  return (
    <Card highlighted={!isAlternative} label={title} gap="sm">
      <KitHeading kit={kit} savingIqd={savingIqd} />
      <Stack gap="xs">
        <KitLineRow line={panel} label={panelLabel} showStore={isMultiStore} />
        <KitLineRow line={battery} label={batteryLabel} showStore={isMultiStore} />
        <KitLineRow line={inverter} label={inverterLabel} showStore={isMultiStore} />
        <Row justify="between">
          <Text variant="small">{t('delivery', { governorate: format.governorate(governorate) })}</Text>
          <Text variant="small" weight="bold">
            {format.number(kit.deliveryFeeIqd)}
          </Text>
        </Row>
      </Stack>
      <Divider />
      <Row justify="between">
        <Text variant="subheading">{common('total')}</Text>
        <Price amountIqd={kit.totalIqd} size="headline" tone="accent" />
      </Row>
      <Stack gap="xs">
        <Note text={t('excluded')} />
        {isMultiStore && <Note text={t('separateOrders')} />}
        {seriesCount > 1 && <Note text={t('series', { seriesCount, volts })} />}
        {batteryType !== 'lithium' && <Note text={t('shortLife')} />}
      </Stack>
      {isAlternative && <AddKitButton kit={kit} variant="outline" label={t('addThisKit')} />}
    </Card>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  line: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
