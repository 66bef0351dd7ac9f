import { defineTranslations } from './defineTranslations';

/** The strings that the reader's screens and the admin's editor share. */
export const useCoursesText = defineTranslations('courses', {
  en: {
    topics: {
      basics: 'Basics',
      types: 'Panels and batteries',
      design_install: 'Design and installation',
      maintenance: 'Maintenance',
    },
    lessons_one: '1 lesson',
    lessons_other: '{{count}} lessons',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
    lessonsTitle: 'Lessons',
    enlargePicture: 'Enlarge the picture',
    pictureUnavailable: 'The picture could not be loaded',
    externalPicture: 'Only pictures uploaded to Nahar are shown',
    linkFailed: 'The link could not be opened.',
  },
  ar: {
    topics: {
      basics: 'الأساسيات',
      types: 'الألواح والبطاريات',
      design_install: 'التصميم والنصب',
      maintenance: 'الصيانة',
    },
    lessons_zero: 'بلا دروس',
    lessons_one: 'درس واحد',
    lessons_two: 'درسان',
    lessons_few: '{{count}} دروس',
    lessons_many: '{{count}} درساً',
    lessons_other: '{{count}} درس',
    minutes_zero: '0 دقيقة',
    minutes_one: 'دقيقة واحدة',
    minutes_two: 'دقيقتان',
    minutes_few: '{{count}} دقائق',
    minutes_many: '{{count}} دقيقة',
    minutes_other: '{{count}} دقيقة',
    lessonsTitle: 'الدروس',
    enlargePicture: 'تكبير الصورة',
    pictureUnavailable: 'تعذّر تحميل الصورة',
    externalPicture: 'تظهر الصور المرفوعة إلى نهار فقط',
    linkFailed: 'تعذّر فتح الرابط.',
  },
});
