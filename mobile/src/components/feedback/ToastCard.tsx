import { withTint } from '@nahar/shared/tokens/colors';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCommonText } from '../../i18n';
import { createStyles } from '../../theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Pressable } from '../buttons/Pressable';
import type { IconName } from '../icons/glyphs';
import { IconDisc } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Action } from '../types';
import { TONE_ICONS, type MessageTone } from './toneIcons';

export interface ToastOptions {
  message: string;
  title?: string;
  tone?: MessageTone;
  icon?: IconName;
  action?: Action;
  onPress?: () => void;
}

export function ToastCard(props: ToastOptions & { onDismiss: () => void }) {
  const { message, title, tone = 'info', icon, action, onPress, onDismiss } = props;
  const t = useCommonText();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function dismissAndCall(callback: () => void) {
    onDismiss();
    callback();
  }

  const content = (
    <Row gap="md" style={[styles.content, !onPress && styles.passThrough]}>
      <IconDisc name={icon ?? TONE_ICONS[tone]} tone={tone} size={36} />
      <Stack flex gap="none">
        {title ? (
          <Text variant="small" weight="bold">
            {title}
          </Text>
        ) : null}
        <Text variant="small" numberOfLines={4}>
          {message}
        </Text>
      </Stack>
    </Row>
  );

  return (
    <Row role="alert" style={styles.card}>
      {onPress ? (
        <>
          <Pressable onPress={() => dismissAndCall(onPress)} style={styles.content}>
            {content}
          </Pressable>
          <IconButton icon="close" label={t('close')} variant="plain" tone="muted" onPress={onDismiss} />
        </>
      ) : (
        content
      )}
      {action && (
        <Button variant="text" label={action.label} onPress={() => dismissAndCall(action.onPress)} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  card: {
    width: '92%',
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.panel,
    boxShadow: `0 8px 24px ${withTint(colors.scrim, 0.35)}`,
    pointerEvents: 'box-none',
  },
  content: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  passThrough: { pointerEvents: 'none' },
}));
