import { BANNER_COLORS, withTint } from '@nahar/shared/tokens/colors';
import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { CategoryArt, Icon, Row, Stack, Text } from '../../../components';
import { useAuthText } from '../../../i18n/auth';
import { createStyles } from '../../../theme';

const [SUNRISE] = BANNER_COLORS;
const BENEFITS = [
  { key: 'verified', icon: 'check-decagram', tone: 'info' },
  { key: 'cash', icon: 'cash-multiple', tone: 'success' },
  { key: 'tracking', icon: 'truck-fast', tone: 'accent' },
] as const;

/** The sun rising behind a solar system. `size` is the height of the drawing. */
export function Sunrise({ size }: { size: number }) {
  const styles = useStyles();
  const getDiscSize = (radius: number) => ({ width: radius * 2, height: radius * 2, bottom: -radius });
  return (
    <View style={[styles.sky, { height: size }]}>
      <View style={[styles.disc, styles.outerHalo, getDiscSize(size)]} />
      <View style={[styles.disc, getDiscSize(size * 0.87)]} />
      <LinearGradient
        colors={[SUNRISE.glow, SUNRISE.gradient[0]]}
        locations={[0, 0.5]}
        style={[styles.disc, getDiscSize(size * 0.74)]}
      />
      <Row gap="none" align="end">
        <CategoryArt category="battery" size={size * 0.5} />
        <CategoryArt category="panel" size={size * 0.72} />
        <CategoryArt category="inverter" size={size * 0.5} />
      </Row>
    </View>
  );
}

export function SignInHero({ large = false }: { large?: boolean }) {
  const t = useAuthText();
  const { width, height } = useWindowDimensions();
  return (
    <Stack gap={large ? 'xxl' : 'lg'}>
      <Sunrise size={large ? 230 : Math.min(width * 0.45, height * 0.2, 200)} />
      <Text variant={large ? 'headline' : 'heading'} align="center">
        {t('headline')}
      </Text>
      <Row align="start" gap="xs">
        {BENEFITS.map(({ key, icon, tone }) => (
          <Stack key={key} flex gap="xs" align="center">
            <Icon name={icon} tone={tone} size={large ? 32 : 22} />
            <Text variant={large ? 'body' : 'caption'} tone="secondary" align="center">
              {t(`benefits.${key}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  sky: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.brand,
  },
  disc: { position: 'absolute', borderRadius: radius.pill, backgroundColor: withTint(colors.brand) },
  outerHalo: { opacity: 0.6 },
}));
