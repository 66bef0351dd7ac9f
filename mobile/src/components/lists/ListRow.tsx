import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, type Tone } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { CountBadge } from '../feedback/CountBadge';
import type { IconName } from '../icons/glyphs';
import { Icon, IconDisc } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';

interface ListRowProps {
  title: string;
  maxTitleLines?: number;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  value?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  count?: number;
  tone?: Tone;
  disabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    icon,
    leading,
    value,
    trailing,
    count = 0,
    tone,
    disabled,
    onPress,
    style,
  } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} size={40} /> : leading}
      <Stack flex gap="none">
        <Text
          weight="medium"
          tone={tone === 'error' ? 'error' : 'text'}
          numberOfLines={props.maxTitleLines}
          userText
        >
          {title}
        </Text>
        {subtitle ? (
          <TextSlot variant="small" tone="muted">
            {subtitle}
          </TextSlot>
        ) : null}
      </Stack>
      <TextSlot variant="small" tone="secondary" align="end" style={styles.value}>
        {value}
      </TextSlot>
      <CountBadge count={count} />
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable disabled={disabled} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  value: { maxWidth: '45%' },
}));
