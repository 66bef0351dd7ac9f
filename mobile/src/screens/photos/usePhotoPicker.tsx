import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner, Dialog, ListRow, showToast } from '../../components';
import { useCommonText } from '../../i18n';
import { usePhotosText } from '../../i18n/photos';
import { PHOTO_SOURCES, pickPhotos } from '../../services/photo.service';
import type { PhotoSource, PickedPhoto } from '../../services/pickedPhoto';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

interface PhotoPickerOptions {
  maxCount: number;
  onPicked: (photos: PickedPhoto[]) => void;
}

/** The caller renders `pickerDialog`, which asks for the source and explains denied access. */
export function usePhotoPicker({ maxCount, onPicked }: PhotoPickerOptions) {
  const t = usePhotosText();
  const common = useCommonText();
  const [isOpen, setIsOpen] = useState(false);
  const [notice, setNotice] = useState<'denied' | 'unavailable' | 'darkCamera' | null>(null);

  // The dialog stays open under the system picker: iOS would dismiss the picker together with its presenter.
  async function pickFromSource(source: PhotoSource) {
    const result = await pickPhotos(source, maxCount);
    if (result.status === 'picked') {
      setIsOpen(false);
      if (result.photos.length > maxCount)
        showToast({ tone: 'info', message: t('tooMany', { max: maxCount }) });
      onPicked(result.photos.slice(0, maxCount));
    } else if (result.status !== 'cancelled') {
      setNotice(result.status);
    } else if (source === 'camera' && Platform.OS === 'ios') {
      // With camera access denied, iOS shows a black viewfinder and reports only a cancellation.
      setNotice('darkCamera');
    }
  }

  function openPicker() {
    setNotice(null);
    if (PHOTO_SOURCES.length > 1) setIsOpen(true);
    else void pickFromSource('library');
  }

  const settingsAction = { label: common('openSettings'), onPress: () => void Linking.openSettings() };
  const pickerDialog = (
    <Dialog visible={isOpen} title={t('add')} onClose={() => setIsOpen(false)}>
      {notice && (
        <Banner
          tone="warning"
          message={t(notice)}
          action={notice === 'unavailable' ? undefined : settingsAction}
        />
      )}
      {PHOTO_SOURCES.map((source) => (
        <ListRow
          key={source}
          icon={SOURCE_ICONS[source]}
          title={t(source)}
          onPress={() => void pickFromSource(source)}
        />
      ))}
    </Dialog>
  );

  return { openPicker, pickerDialog };
}
