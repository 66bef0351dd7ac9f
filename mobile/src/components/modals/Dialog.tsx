import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n';
import { createStyles, useIsWide, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { ToastHost } from '../feedback/toasts';
import { KeyboardSafeView, KeyboardScrollView } from '../layout/keyboard';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { ModalRoot } from './ModalRoot';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. */
export function Dialog({ visible, title, onClose, footer, scroll = true, children }: DialogProps) {
  const t = useCommonText();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!visible) return null;

  return (
    <ModalRoot label={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardSafeView
        style={[styles.viewport, isWide && styles.wideViewport, { marginTop: insets.top + spacing.xxl }]}
      >
        <View style={[styles.sheet, isWide ? styles.wideSheet : { paddingBottom: insets.bottom }]}>
          <Row style={styles.titleRow}>
            <Text role="heading" aria-level={2} variant="heading" flex>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <KeyboardScrollView style={styles.shrink} contentContainerStyle={styles.content}>
              {children}
            </KeyboardScrollView>
          ) : (
            <View style={[styles.shrink, styles.content]}>{children}</View>
          )}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardSafeView>
      <ToastHost />
    </ModalRoot>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  backdrop: { backgroundColor: colors.overlay },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideViewport: { justifyContent: 'center', marginBottom: spacing.xxl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
  },
  wideSheet: { borderRadius: radius.xl },
  titleRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  shrink: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
