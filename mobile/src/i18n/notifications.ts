import { defineTranslations } from './defineTranslations';

export const useNotificationsText = defineTranslations('notifications', {
  en: {
    title: 'Notifications',
    unreadCount_one: '1 unread',
    unreadCount_other: '{{count}} unread',
    unread: 'New',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'No notifications yet',
      message: 'When a store confirms or ships your order, you will see it here.',
      action: 'Browse products',
    },
  },
  ar: {
    title: 'الإشعارات',
    unreadCount_zero: 'لا إشعارات جديدة',
    unreadCount_one: 'إشعار جديد',
    unreadCount_two: 'إشعاران جديدان',
    unreadCount_few: '{{count}} إشعارات جديدة',
    unreadCount_many: '{{count}} إشعاراً جديداً',
    unreadCount_other: '{{count}} إشعار جديد',
    unread: 'جديد',
    markAllRead: 'تحديد الكل كمقروء',
    empty: {
      title: 'لا توجد إشعارات بعد',
      message: 'عندما يؤكد المتجر طلبك أو يشحنه، ستجد الخبر هنا.',
      action: 'تصفّح المنتجات',
    },
  },
});
