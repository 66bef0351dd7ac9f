import { withTint } from '@nahar/shared/tokens/colors';
import { Button, Icon, Row, Stack, Text, type Action, type IconName } from '../../../components';
import { createStyles, useTheme, type Tone } from '../../../theme';

interface HeaderNoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  detail?: string;
  action?: Action;
}

/** A strip pinned under the header. It is shorter than `Banner`, because it never scrolls away. */
export function HeaderNotice({ tone, icon, title, message, detail, action }: HeaderNoticeProps) {
  const styles = useStyles();
  const backgroundColor = withTint(useTheme().colors[tone]);
  return (
    <Row role="status" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <Stack flex gap="none">
        <Text variant="small" weight="bold" tone={tone}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {detail ? (
          <Text variant="caption" weight="medium" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {action && <Button compact variant="secondary" {...action} />}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
