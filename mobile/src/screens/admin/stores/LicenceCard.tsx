import { useState } from 'react';
import { Card, Icon, PhotoViewer, Row, Text } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { createStyles } from '../../../theme';
import { PrivatePhoto } from '../../photos/PrivatePhoto';
import { usePrivatePhotoSource } from '../../photos/usePrivatePhotoSource';

const PREVIEW_HEIGHT = 200;

/** Mounted when it opens, so that it requests the photo with a current access token. */
function LicenceViewer({ url, onClose }: { url: string; onClose: () => void }) {
  const t = useAdminText();
  const { source } = usePrivatePhotoSource(url);
  return source && <PhotoViewer label={t('stores.licence')} photos={[source]} index={0} onClose={onClose} />;
}

export function LicenceCard({ url }: { url: string }) {
  const t = useAdminText();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Card gap="sm" label={t('stores.enlargeLicence')} onPress={() => setIsViewerOpen(true)}>
        <Row justify="between">
          <Text variant="label">{t('stores.licence')}</Text>
          <Icon name="magnify-plus-outline" tone="accent" />
        </Row>
        <PrivatePhoto
          url={url}
          label={t('stores.licence')}
          rendition="full"
          contentFit="contain"
          style={styles.preview}
        />
      </Card>
      {isViewerOpen && <LicenceViewer url={url} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  preview: { height: PREVIEW_HEIGHT, borderRadius: radius.md },
}));
