import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n';
import { createStyles, useIsWide, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Banner } from '../feedback/Banner';
import { DeferredContent } from '../layout/DeferredContent';
import { dismissKeyboard, KeyboardSafeView } from '../layout/keyboard';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { DialogScrollView } from './DialogScrollView';
import { ModalRoot } from './ModalRoot';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** The user has typed something, so closing asks first. */
  hasChanges?: boolean;
  /** Paints the backdrop before the sheet, so that a sheet with many fields does not delay the tap's answer. */
  deferred?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

function OpenDialog({ title, onClose, hasChanges, deferred, footer, children }: DialogProps) {
  const t = useCommonText();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;
  const SheetContainer = deferred ? DeferredContent : Fragment;

  /** An iPhone's number pad has no key that closes it, so a press outside must not discard the input. */
  function handleBackdropPress() {
    if (!dismissKeyboard()) requestClose();
  }

  return (
    <ModalRoot label={title} onClose={requestClose}>
      <View
        testID="dialog-backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackdropPress}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardSafeView
        style={[styles.viewport, isWide && styles.wideViewport, { paddingTop: insets.top + spacing.xxl }]}
      >
        <SheetContainer>
          <View style={[styles.sheet, isWide ? styles.wideSheet : { paddingBottom: insets.bottom }]}>
            <Row style={styles.titleRow}>
              <Text role="heading" aria-level={2} variant="heading" flex>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={requestClose} />
            </Row>
            <DialogScrollView style={styles.shrink} contentContainerStyle={styles.content}>
              {children}
            </DialogScrollView>
            {footer || isConfirmingDiscard ? (
              <Stack gap="sm" style={styles.footer}>
                {hasChanges && isConfirmingDiscard && (
                  <Banner
                    tone="warning"
                    message={t('discard.message')}
                    action={{ label: t('discard.confirm'), onPress: onClose }}
                  />
                )}
                {footer}
              </Stack>
            ) : null}
          </View>
        </SheetContainer>
      </KeyboardSafeView>
    </ModalRoot>
  );
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. */
export function Dialog({ visible, ...dialogProps }: DialogProps & { visible: boolean }) {
  return visible ? <OpenDialog {...dialogProps} /> : null;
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
