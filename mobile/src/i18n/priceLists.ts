import { defineTranslations } from './defineTranslations';

export const usePriceListsText = defineTranslations('priceLists', {
  en: {
    subtitle: 'Add and update many products at once',
    prepare: {
      title: '1. Prepare the file',
      message:
        'Fill in the template, or edit an export of your products. Your own list works too: a SKU column and a price column are enough to update prices.',
      template: 'Empty template',
      export: 'Export my products',
      sku: 'A known SKU updates its product. Any other row adds one.',
      stock: 'Stock is the count on the shelf. We take off what open orders hold.',
      blank: 'An empty cell changes nothing, but an empty offer beside a price ends the offer.',
    },
    upload: {
      title: '2. Upload it',
      message:
        'Excel (.xlsx) or UTF-8 CSV, up to {{rows}} rows. You see the changes before anything is saved.',
      choose: 'Choose a file',
      chooseAnother: 'Choose another file',
      checking: 'Checking the file',
      remove: 'Remove the file',
    },
    fileErrors: {
      encoding: 'This file is not UTF-8 text. In Excel choose Save As, then "CSV UTF-8" or "Excel Workbook".',
      legacy_excel: 'This is an old or password-protected Excel file. Save it as .xlsx without a password.',
      no_header: 'No header row was found. Name the columns as in the template, such as SKU and Price.',
      unclosed_quote: 'A quotation mark in row {{row}} is never closed.',
      unreadable: 'This file could not be read. Open it in Excel and save it again as .xlsx.',
    },
    counts: { created: 'New', updated: 'Changed', unchanged: 'Unchanged', problems: 'Errors' },
    sections: {
      problems: 'Errors to fix',
      warnings: 'Check these',
      createdRows: 'New products',
      updatedRows: 'Changes',
    },
    blocked: 'Nothing is saved until every error is fixed. Correct the file and choose it again.',
    nothingToApply: 'This file changes nothing in your products.',
    ignoredColumns: 'These columns are not recognised and are skipped: {{names}}',
    ignoredSheets: 'Only the first list in the file is read. Upload these sheets separately: {{names}}',
    row: 'Row {{row}}',
    truncated: 'These are the first {{shown}} of {{total}}.',
    noValue: 'none',
    problems: {
      unknown_sku: 'No product has this SKU. To add one, give its title, category and price.',
      unknown_option: 'Write one of: {{options}}.',
      below_held: 'Open orders hold {{limit}}, which is more than this count.',
      formula_error: 'The formula in this cell gives an error. Correct it or empty the cell.',
      scientific_notation:
        'Excel shortened this number and may have dropped digits. Save the file as .xlsx, or write the number in full.',
      date_cell: 'Excel turned this cell into a date. Format it as text and type it again.',
      extra_cells:
        'This row has more cells than the header. Put quotation marks around a value that has a comma.',
    },
    sameTitle: 'You already have a product with this title. Without its SKU, this row adds a second one.',
    apply: 'Apply the changes',
    confirm: {
      title: 'Apply despite the warnings?',
      message: 'Some rows may be wrong. Buyers can order at these prices as soon as you apply them.',
      apply: 'Apply anyway',
    },
    done: {
      title: 'The price list is applied',
      message: 'Added: {{created}}. Updated: {{updated}}.',
      view: 'View the products',
    },
  },
  ar: {
    subtitle: 'أضف منتجات كثيرة وحدّثها دفعة واحدة',
    prepare: {
      title: '1. جهّز الملف',
      message:
        'املأ القالب، أو صدّر منتجاتك وعدّل عليها. قائمتك الخاصة تنفع أيضاً: يكفي عمود للرمز وعمود للسعر لتحديث الأسعار.',
      template: 'قالب فارغ',
      export: 'صدّر منتجاتي',
      sku: 'الرمز الموجود يحدّث منتجه، وأي صف آخر يضيف منتجاً.',
      stock: 'المخزون هو العدد على الرف، ونطرح منه المحجوز للطلبات الجارية.',
      blank: 'الخلية الفارغة لا تغيّر شيئاً، إلا سعر العرض: تركه فارغاً بجانب السعر ينهي العرض.',
    },
    upload: {
      title: '2. ارفعه',
      message: 'ملف Excel أو CSV بترميز UTF-8، حتى {{rows}} صف. ترى التغييرات قبل أن يُحفظ أي شيء.',
      choose: 'اختر ملفاً',
      chooseAnother: 'اختر ملفاً آخر',
      checking: 'جارٍ فحص الملف',
      remove: 'إزالة الملف',
    },
    fileErrors: {
      encoding: 'ترميز الملف ليس UTF-8. في Excel اختر «حفظ باسم» ثم «CSV UTF-8» أو «مصنف Excel».',
      legacy_excel: 'هذا ملف Excel قديم أو محمي بكلمة مرور. احفظه بصيغة xlsx من دون كلمة مرور.',
      no_header: 'لم نجد صف العناوين. سمِّ الأعمدة كما في القالب، مثل «رمز الصنف» و«السعر».',
      unclosed_quote: 'في الصف {{row}} علامة اقتباس لم تُغلق.',
      unreadable: 'تعذّرت قراءة الملف. افتحه في Excel واحفظه من جديد بصيغة xlsx.',
    },
    counts: { created: 'جديد', updated: 'سيتغيّر', unchanged: 'بلا تغيير', problems: 'أخطاء' },
    sections: {
      problems: 'أخطاء يجب تصحيحها',
      warnings: 'تأكد من هذه',
      createdRows: 'منتجات جديدة',
      updatedRows: 'التغييرات',
    },
    blocked: 'لن يُحفظ شيء حتى تُصحَّح كل الأخطاء. صحّح الملف ثم اختره من جديد.',
    nothingToApply: 'هذا الملف لا يغيّر شيئاً في منتجاتك.',
    ignoredColumns: 'لم نتعرف على هذه الأعمدة وسنتجاوزها: {{names}}',
    ignoredSheets: 'نقرأ القائمة الأولى في الملف فقط. ارفع هذه الأوراق في ملفات منفصلة: {{names}}',
    row: 'الصف {{row}}',
    truncated: 'هذه أول {{shown}} من أصل {{total}}.',
    noValue: 'لا يوجد',
    problems: {
      unknown_sku: 'لا يوجد منتج بهذا الرمز. لإضافته اكتب اسمه وفئته وسعره.',
      unknown_option: 'اكتب واحدة من هذه: {{options}}.',
      below_held: 'المحجوز للطلبات الجارية {{limit}}، وهو أكثر من هذا العدد.',
      formula_error: 'المعادلة في هذه الخلية تعطي خطأ. صحّحها أو أفرغ الخلية.',
      scientific_notation:
        'اختصر Excel هذا الرقم وربما ضاعت بعض خاناته. احفظ الملف بصيغة xlsx أو اكتب الرقم كاملاً.',
      date_cell: 'حوّل Excel هذه الخلية إلى تاريخ. اجعل تنسيقها «نص» واكتبها من جديد.',
      extra_cells: 'خلايا هذا الصف أكثر من الأعمدة. ضع القيمة التي فيها فاصلة بين علامتي اقتباس.',
    },
    sameTitle: 'لديك منتج بهذا الاسم. من دون رمزه سيضيف هذا الصف منتجاً ثانياً.',
    apply: 'طبّق التغييرات',
    confirm: {
      title: 'هل تطبّقها رغم التنبيهات؟',
      message: 'قد تكون بعض الصفوف خاطئة. سيتمكن الزبائن من الطلب بهذه الأسعار فور تطبيقها.',
      apply: 'طبّقها',
    },
    done: {
      title: 'طُبّقت قائمة الأسعار',
      message: 'المنتجات المضافة: {{created}}. المحدَّثة: {{updated}}.',
      view: 'اعرض المنتجات',
    },
  },
});
