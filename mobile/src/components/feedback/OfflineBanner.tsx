import { withTint } from '@nahar/shared/tokens/colors';
import { useContext } from 'react';
import { useComponentText } from '../../i18n/components';
import { createStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { OfflineContext } from './OfflineContext';

export function OfflineBanner() {
  const t = useComponentText();
  const styles = useStyles();
  const isOffline = useContext(OfflineContext);
  if (!isOffline) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={16} tone="warning" />
      <Text variant="caption" weight="medium" tone="warning">
        {t('offlineBanner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: withTint(colors.warning),
  },
}));
