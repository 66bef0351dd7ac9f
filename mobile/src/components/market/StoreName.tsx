import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonText } from '../../i18n';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text, type TextProps } from '../text/Text';

export function VerifiedBadge({ size = 16 }: { size?: number }) {
  const t = useCommonText();
  return <Icon name="check-decagram" size={size} tone="info" label={t('verified')} />;
}

export const StoreName = memo(function StoreName({
  store,
  ...textProps
}: TextProps & { store: { name: string; verified: boolean } }) {
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="subheading" numberOfLines={1} userText {...textProps}>
        {store.name}
      </Text>
      {store.verified && <VerifiedBadge />}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
