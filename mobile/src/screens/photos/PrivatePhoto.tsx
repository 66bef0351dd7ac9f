import { getCardPhotoUrl } from '@nahar/shared/media/photo-url';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '../../components';
import { usePhotosText } from '../../i18n/photos';
import { createStyles } from '../../theme';
import { usePrivatePhotoSource } from './usePrivatePhotoSource';

interface PrivatePhotoProps {
  url: string;
  label: string;
  rendition?: 'card' | 'full';
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

/** A licence or chat photo. It is requested with the bearer token and never written to the disk cache. */
export function PrivatePhoto({ url, label, rendition = 'card', contentFit, style }: PrivatePhotoProps) {
  const t = usePhotosText();
  const styles = useStyles();
  const { source, hasFailed } = usePrivatePhotoSource(rendition === 'card' ? getCardPhotoUrl(url) : url);
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed || failedSource === source ? (
        <>
          <Icon name="image-off-outline" size={28} tone="muted" />
          <Text variant="caption" tone="muted" align="center">
            {t('loadFailed')}
          </Text>
        </>
      ) : (
        source && (
          <Image
            source={source}
            cachePolicy="memory"
            contentFit={contentFit}
            accessibilityLabel={label}
            onError={() => setFailedSource(source)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
}));
