import type { CourseTopic } from '@nahar/shared/courses/types';

export interface ShippedCourse {
  /** The directory of the lessons. A key is installed once, so renaming one installs a second copy. */
  key: string;
  topic: CourseTopic;
  title: string;
  description: string;
  /** File names without `.md`, in reading order. The first line of each file is its `# title`. */
  lessonKeys: string[];
}

export const SHIPPED_COURSES: ShippedCourse[] = [
  {
    key: 'basics',
    topic: 'basics',
    title: 'أساسيات الطاقة الشمسية',
    description:
      'من أمبير المولدة إلى الكيلوواط ساعة: كيف تعمل المنظومة، وكم تعطيك شمس العراق، ومتى تسترد كلفتها.',
    lessonKeys: ['how-it-works', 'units', 'sun-hours', 'system-types', 'payback'],
  },
  {
    key: 'types',
    topic: 'types',
    title: 'أنواع الألواح والبطاريات',
    description: 'اقرأ ملصق اللوح، وقارن الليثيوم بالجل والرصاص، واختر الإنفرتر الذي يناسبهما قبل أن تدفع.',
    lessonKeys: ['panel-types', 'panel-label', 'battery-types', 'battery-banks', 'inverters'],
  },
  {
    key: 'design-install',
    topic: 'design_install',
    title: 'تصميم المنظومة ونصبها',
    description:
      'بيت واحد نحسبه خطوة بخطوة: الأحمال والأحجام والسلاسل والكيبلات، ثم التثبيت والاستلام من الفني.',
    lessonKeys: ['loads', 'sizing', 'strings', 'cables', 'mounting', 'handover'],
  },
  {
    key: 'maintenance',
    topic: 'maintenance',
    title: 'الصيانة ومعالجة الأعطال',
    description: 'حافظ على منظومتك في الغبار وحرّ الخمسين، واعرف ما تفحصه بنفسك وما تتركه للفني.',
    lessonKeys: ['cleaning', 'heat', 'battery-care', 'troubleshooting', 'emergencies'],
  },
];
