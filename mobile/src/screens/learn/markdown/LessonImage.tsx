import { isLessonImageUrl } from '@nahar/shared/courses/lesson-markdown';
import { Image } from 'expo-image';
import { useContext, useEffect, useState } from 'react';
import { Banner, Pressable, Stack, Text } from '../../../components';
import { resolveServerUrl } from '../../../config/serverUrl';
import { useIsOnline } from '../../../hooks/useConnection';
import { useCoursesText } from '../../../i18n/courses';
import { createStyles } from '../../../theme';
import { loadLessonImage } from './loadLessonImage';
import { OpenImageContext } from './OpenImageContext';

/** The ratio of the shipped diagrams, reserved while an image loads. */
const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;

interface LessonImageProps {
  url: string;
  caption: string;
}

function StoredImage({ url, caption }: LessonImageProps) {
  const t = useCoursesText();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const openImage = useContext(OpenImageContext);
  const [{ uri, hasFailed }, setSource] = useState<{ uri?: string; hasFailed?: boolean }>({});
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    // When the device cannot store the image, it is shown from the server.
    loadLessonImage(url).then(
      (localUri) => setSource({ uri: localUri }),
      () => setSource({ uri: resolveServerUrl(url) }),
    );
  }, [url, isOnline]);

  if (hasFailed) return <Banner icon="image-off-outline" title={t('pictureUnavailable')} message={caption} />;
  return (
    <Stack gap="sm" style={styles.figure}>
      <Pressable
        label={t('enlargePicture')}
        onPress={() => uri && openImage?.({ uri, caption })}
        style={styles.frame}
      >
        <Image
          source={uri}
          accessibilityLabel={caption}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))}
          onError={() => setSource({ hasFailed: true })}
          style={{ aspectRatio }}
        />
      </Pressable>
      <Text variant="caption" tone="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

export function LessonImage({ url, caption }: LessonImageProps) {
  const t = useCoursesText();
  if (isLessonImageUrl(url)) return <StoredImage url={url} caption={caption} />;
  return <Banner icon="image-off-outline" title={t('externalPicture')} message={caption} />;
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  figure: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center' },
  frame: {
    borderRadius: radius.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
}));
