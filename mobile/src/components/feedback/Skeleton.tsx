import { memo } from 'react';
import { useCommonText } from '../../i18n';
import { useTheme } from '../../theme';
import { Stack } from '../layout/Stack';
import { PulsingView } from './PulsingView';

export const Skeleton = memo(function Skeleton({ height }: { height: number }) {
  const { colors, radius } = useTheme();
  return <PulsingView style={{ height, borderRadius: radius.lg, backgroundColor: colors.divider }} />;
});

export const SkeletonList = memo(function SkeletonList({
  count = 4,
  height = 88,
}: {
  count?: number;
  height?: number;
}) {
  const t = useCommonText();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
});
