import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resolveServerUrl } from '../../config/serverUrl';
import { useCommonText } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { createStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { ModalRoot } from '../modals/ModalRoot';
import { Text } from '../text/Text';
import { getCachePolicy } from './getCachePolicy';
import { Pager } from './Pager';
import { ZoomedPhoto } from './ZoomedPhoto';

interface PhotoViewerProps {
  /** Server paths, or sources for photos that need headers or are on the device. */
  photos: readonly (string | ImageSource)[];
  label: string;
  onClose: () => void;
}

function OpenPhotoViewer({
  photos,
  label,
  onClose,
  initialIndex,
}: PhotoViewerProps & { initialIndex: number }) {
  const common = useCommonText();
  const t = useComponentText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const sources = photos.map((photo) =>
    typeof photo === 'string' ? { uri: resolveServerUrl(photo) } : photo,
  );
  const pages = sources.map((source, pageIndex) => (
    <Image
      key={pageIndex}
      source={source}
      cachePolicy={getCachePolicy(source)}
      accessibilityLabel={label}
      contentFit="contain"
      style={styles.photo}
    />
  ));

  return (
    <ModalRoot label={label} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row padding="lg" gap="md">
          <IconButton icon="close" label={common('close')} variant="secondary" onPress={onClose} />
          <Text variant="label" flex numberOfLines={2} userText>
            {label}
          </Text>
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            variant="secondary"
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Row>
        {isZoomed ? (
          <ZoomedPhoto source={sources[index]} label={label} />
        ) : (
          <Pager index={index} onIndexChange={setIndex} pages={pages} />
        )}
        {photos.length > 1 && (
          <Row padding="lg" gap="lg" justify="center">
            <IconButton
              icon="chevron-left"
              label={common('previous')}
              variant="secondary"
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="label" aria-live="polite">
              {t('position', { position: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={common('next')}
              variant="secondary"
              disabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </View>
    </ModalRoot>
  );
}

/** Full-screen photos, opened at `index`. A null index means closed. */
export function PhotoViewer({ index, ...viewerProps }: PhotoViewerProps & { index: number | null }) {
  return index === null ? null : <OpenPhotoViewer {...viewerProps} initialIndex={index} />;
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.panel },
  photo: { flex: 1 },
}));
