import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { startTransition, useContext, useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n';
import { createStyles, useIsWide, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';

export interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  showBack?: boolean;
  onBack?: () => void;
  leading?: ReactNode;
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  /** A second row inside the band, such as a search field. */
  headerContent?: ReactNode;
}

export function Header(props: HeaderProps) {
  const { title, subtitle, showBack = true, onBack, leading, titleAccessory, actions, headerContent } = props;
  const styles = useStyles();
  const { gradients, spacing } = useTheme();
  const isWide = useIsWide();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const t = useCommonText();
  const navigation = useContext(NavigationContext);

  // The route's title becomes the document title in a browser. It re-renders the navigator, which can wait.
  useEffect(() => {
    if (title) startTransition(() => navigation?.setOptions({ title }));
  }, [navigation, title]);

  return (
    <LinearGradient role="banner" colors={gradients.header} style={[styles.band, { paddingTop }]}>
      <Row gap="md" style={styles.titleRow}>
        {showBack && (
          <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? (() => navigation?.goBack())} />
        )}
        {leading}
        <Stack flex gap="none">
          <Row gap="xs">
            <Text
              role="heading"
              aria-level={1}
              variant={isWide ? 'headline' : 'title'}
              numberOfLines={1}
              userText
              style={styles.title}
            >
              {title}
            </Text>
            {titleAccessory}
          </Row>
          {typeof subtitle === 'string' ? (
            <Text variant={isWide ? 'small' : 'caption'} weight="medium" tone="accent" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </Stack>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {headerContent}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  band: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.brand,
  },
  titleRow: { minHeight: sizes.control },
  // A truncating text clips the tail of a final ر, which overhangs its box.
  title: { paddingEnd: spacing.xs },
}));
