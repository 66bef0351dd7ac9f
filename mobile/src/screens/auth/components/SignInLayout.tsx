import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Logo, Row, Screen, Stack } from '../../../components';
import { useCommonText } from '../../../i18n';
import { createStyles } from '../../../theme';
import { useIsFirstRoute } from '../hooks/useIsFirstRoute';
import { LanguageButton } from './LanguageButton';
import { SignInHero, Sunrise } from './SignInHero';

const FORM_WIDTH = 420;
const HERO_WIDTH = 460;
/** Fits both columns beside the sidebar, which stays when sign-in replaces a protected screen. */
const TWO_COLUMN_MIN_WIDTH = 1220;

/** `showsHero` applies to one column, where later steps leave the room to the keyboard. */
export function SignInLayout({ showsHero, children }: { showsHero: boolean; children: ReactNode }) {
  const styles = useStyles();
  const common = useCommonText();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const canGoBack = !useIsFirstRoute();

  return (
    <Screen
      title={common('appName')}
      showBack={canGoBack}
      leading={canGoBack ? undefined : <Logo size={44} />}
      actions={<LanguageButton />}
      width="wide"
    >
      <Row justify="center" gap="hero" style={(hasTwoColumns || showsHero) && styles.centered}>
        {hasTwoColumns && (
          <Stack style={styles.hero}>
            <SignInHero large />
          </Stack>
        )}
        <Stack gap="xl" style={styles.form}>
          {!hasTwoColumns && (showsHero ? <SignInHero /> : <Sunrise size={88} />)}
          <Card padding={hasTwoColumns ? 'xxl' : 'lg'}>{children}</Card>
        </Stack>
      </Row>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  centered: { flexGrow: 1 },
  hero: { width: HERO_WIDTH },
  form: { flex: 1, maxWidth: FORM_WIDTH },
}));
