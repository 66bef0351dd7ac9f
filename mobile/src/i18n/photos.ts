import { defineTranslations } from './defineTranslations';

export const usePhotosText = defineTranslations('photos', {
  en: {
    add: 'Add a photo',
    camera: 'Take a photo',
    library: 'Choose from your photos',
    denied: 'Nahar is not allowed to use your camera or photos. Allow it in Settings, then try again.',
    darkCamera: 'If the camera stayed dark, allow Nahar to use it in Settings.',
    unavailable: 'This could not be opened on your device. Try the other option.',
    tooMany: 'Only the first photos were added. There is room for {{max}}.',
    uploading: 'Uploading the photo',
    uploadFailed: 'The photo was not uploaded. {{reason}}',
    retryUpload: 'Retry the upload',
    remove: 'Remove the photo',
    loadFailed: 'The photo did not load',
  },
  ar: {
    add: 'أضف صورة',
    camera: 'التقط صورة',
    library: 'اختر من صورك',
    denied: 'لا يملك نهار إذن الكاميرا أو الصور. اسمح له من الإعدادات ثم أعد المحاولة.',
    darkCamera: 'إذا بقيت الكاميرا سوداء، فاسمح لنهار باستخدامها من الإعدادات.',
    unavailable: 'تعذّر فتح هذا الخيار على جهازك. جرّب الخيار الآخر.',
    tooMany: 'أُضيفت الصور الأولى فقط. العدد المتاح {{max}}.',
    uploading: 'جارٍ رفع الصورة',
    uploadFailed: 'لم تُرفع الصورة. {{reason}}',
    retryUpload: 'أعد رفع الصورة',
    remove: 'إزالة الصورة',
    loadFailed: 'تعذّر تحميل الصورة',
  },
});
