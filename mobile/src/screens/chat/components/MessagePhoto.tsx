import { useState } from 'react';
import { PhotoViewer, Pressable } from '../../../components';
import { useChatText } from '../../../i18n/chat';
import { createStyles } from '../../../theme';
import { PrivatePhoto } from '../../photos/PrivatePhoto';
import { usePrivatePhotoSource } from '../../photos/usePrivatePhotoSource';

export function MessagePhoto({ url }: { url: string }) {
  const label = useChatText()('photo');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { source } = usePrivatePhotoSource(isOpen ? url : null);
  return (
    <>
      <Pressable label={label} onPress={() => setIsOpen(true)}>
        <PrivatePhoto url={url} label={label} style={styles.photo} />
      </Pressable>
      {isOpen && source && (
        <PhotoViewer photos={[source]} index={0} label={label} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.md },
}));
