import { Fragment, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { KeyboardSafeView, KeyboardScrollView, KeyboardStickyFooter } from './keyboard';
import { PullToRefresh } from './PullToRefresh';
import { useIsScreenOpening } from './screenOpening';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps extends HeaderProps {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
  padded?: boolean;
  width?: 'narrow' | 'wide' | 'full';
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = scroll,
  width = 'narrow',
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // The header answers the tap that opens a screen, and the rest renders after that paint.
  const isOpening = useIsScreenOpening();
  const content = isOpening ? null : children;
  const columnStyle = [styles.column, styles[width]];
  const contentStyle = [columnStyle, padded && styles.padded, !footer && { marginBottom: bottomInset }];
  // A scroll view makes room for the keyboard by itself; any other content shrinks with the page.
  const Page = scroll ? View : KeyboardSafeView;
  const FooterContainer = scroll ? KeyboardStickyFooter : Fragment;

  return (
    <Page style={[styles.page, { paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      {header === undefined ? <Header {...headerProps} /> : header}
      <View role="main" style={styles.fill}>
        <OfflineBanner />
        {scroll ? (
          <KeyboardScrollView
            ref={scrollRef}
            contentContainerStyle={styles.grow}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            <View style={[styles.grow, contentStyle]}>{content}</View>
          </KeyboardScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{content}</View>
        )}
        {footer && !isOpening ? (
          <FooterContainer>
            <Footer contentStyle={columnStyle}>{footer}</Footer>
          </FooterContainer>
        ) : null}
      </View>
    </Page>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: sizes.narrowContent },
  wide: { maxWidth: sizes.wideContent },
  full: { maxWidth: '100%' },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
