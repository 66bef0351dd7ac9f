import { defineTranslations } from './defineTranslations';

export const useStaffText = defineTranslations('staff', {
  en: {
    title: 'Staff',
    explanation: 'Each person signs in with their own number and sees only the tabs that you allow.',
    columns: {
      name: 'Name',
      phone: 'Mobile number',
      permissions: 'Permissions',
      status: 'Status',
      actions: 'Actions',
    },
    statuses: { active: 'Active', invited: 'Invited', transferOffered: 'Offered the store' },
    permissions: {
      orders: { label: 'Orders', description: 'Confirm and ship, and see addresses and phones' },
      products: { label: 'Products', description: 'Add products, and change prices and stock' },
      chat: { label: 'Chats', description: 'Answer buyers and write to Nahar support' },
      reports: { label: 'Reports', description: 'See revenue and download reports' },
    },
    noPermissions: 'No permissions',
    noPermissionsWarning: 'With nothing ticked, this person cannot open any tab.',
    reasonHint: 'Kept in Nahar’s log of staff changes.',
    empty: {
      title: 'No staff yet',
      message: 'Invite someone by their mobile number and choose what they can work on.',
    },
    invite: {
      title: 'Invite a staff member',
      hint: 'They sign in to Nahar with this number and accept in their Profile.',
      submit: 'Send the invitation',
      done: 'Invited. Ask them to open their Profile in Nahar.',
    },
    edit: { title: 'Permissions of {{name}}' },
    remove: {
      title: 'Remove {{name}}',
      message: 'They lose access to the dashboard at once, on all their devices.',
      confirm: 'Remove',
      done: 'The staff member is removed.',
    },
    withdraw: {
      title: 'Withdraw the invitation to {{name}}',
      message: 'This number will no longer be able to join. You can invite it again.',
      confirm: 'Withdraw',
      done: 'The invitation is withdrawn.',
    },
  },
  ar: {
    title: 'الموظفون',
    explanation: 'يدخل كل موظف برقمه، ولا يرى إلا الأقسام التي تسمح له بها.',
    columns: {
      name: 'الاسم',
      phone: 'رقم الهاتف',
      permissions: 'الصلاحيات',
      status: 'الحالة',
      actions: 'الإجراءات',
    },
    statuses: { active: 'فعّال', invited: 'بانتظار القبول', transferOffered: 'مرشّح للملكية' },
    permissions: {
      orders: { label: 'الطلبات', description: 'التأكيد والشحن، ورؤية العناوين والأرقام' },
      products: { label: 'المنتجات', description: 'إضافة المنتجات وتعديل الأسعار والكميات' },
      chat: { label: 'المحادثات', description: 'الرد على المشترين ومراسلة دعم نهار' },
      reports: { label: 'التقارير', description: 'رؤية الإيرادات وتنزيل التقارير' },
    },
    noPermissions: 'بلا صلاحيات',
    noPermissionsWarning: 'إن لم تختر أي صلاحية فلن يستطيع الموظف فتح أي قسم.',
    reasonHint: 'يُحفظ في سجل تغييرات الموظفين لدى نهار.',
    empty: { title: 'لا يوجد موظفون بعد', message: 'ادعُ من يعمل معك برقم هاتفه، وحدّد ما يعمل عليه.' },
    invite: {
      title: 'دعوة موظف',
      hint: 'يدخل إلى نهار بهذا الرقم، ويقبل الدعوة من صفحة حسابي.',
      submit: 'إرسال الدعوة',
      done: 'تمت الدعوة. اطلب منه أن يفتح صفحة حسابي في نهار.',
    },
    edit: { title: 'صلاحيات {{name}}' },
    remove: {
      title: 'إزالة {{name}}',
      message: 'تُغلق لوحة المتجر أمام الموظف فوراً على كل أجهزته.',
      confirm: 'إزالة',
      done: 'تمت إزالة الموظف.',
    },
    withdraw: {
      title: 'سحب دعوة {{name}}',
      message: 'لن يستطيع صاحب الرقم الانضمام. يمكنك دعوته من جديد.',
      confirm: 'سحب الدعوة',
      done: 'تم سحب الدعوة.',
    },
  },
});
