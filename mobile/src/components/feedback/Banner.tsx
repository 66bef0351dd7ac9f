import { withTint } from '@nahar/shared/tokens/colors';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Action } from '../types';
import { TONE_ICONS, type MessageTone } from './toneIcons';

/** Below this width for the message, the action wraps to its own line. */
const MIN_MESSAGE_WIDTH = 170;

interface BannerProps {
  message: string;
  title?: string;
  tone?: MessageTone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, title, tone = 'info', icon, action, style }: BannerProps) {
  const styles = useStyles();
  const backgroundColor = withTint(useTheme().colors[tone]);
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      gap="md"
      padding="md"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={24} tone={tone} />
      <Row flex wrap gap="xs" justify="end">
        <Stack gap="none" style={styles.message}>
          {title ? (
            <Text variant="small" weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </Stack>
        {action && <Button variant="secondary" compact {...action} />}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ radius }) => ({
  banner: { borderRadius: radius.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH },
}));
