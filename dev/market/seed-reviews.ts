import type { ServerContext } from '@nahar/server/platform/context';
import { updateStoreRating } from '@nahar/server/reviews/store-rating';
import type { Category } from '@nahar/shared/catalogue/types';
import type { Random } from '../seeded-random';
import { addMinutes, createBackdatedColumns } from './backdating';
import type { DemoStore } from './seed-stores';

const STAR_SAMPLES = {
  verifiedStore: [5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 3],
  otherStore: [5, 5, 5, 4, 4, 4, 3, 2],
};

const CATEGORY_PRAISE: Record<Category, string[]> = {
  panel: [
    'الألواح أصلية والرقم التسلسلي مطابق. الإنتاج وقت الظهر قريب من المكتوب.',
    'وصلت الألواح مغلّفة وبلا أي خدش، والسائق ساعدنا في إنزالها.',
    'ركّبتها على السطح واستغنيت عن خط المولدة في النهار.',
  ],
  battery: ['تكفي الثلاجة والإنارة والمراوح طوال الليل.', 'تاريخ الإنتاج حديث والسعة مثل الوصف.'],
  inverter: [
    'التحويل بين الوطنية والبطارية لا يُحَس به، وصوته هادئ.',
    'يشغّل السبلت بلا مشكلة، وشرحوا لي الإعدادات بالهاتف.',
  ],
  controller: ['الشحن صار أسرع بوضوح من المنظّم القديم.', 'ضبطه سهل وشاشته واضحة.'],
  cable: ['نحاس صافٍ والمقطع صحيح، والطول كامل.', 'عزل قوي ومرن في التمديد.'],
  accessory: ['نوعية ممتازة والتركيب سهل.', 'مطابق للصورة ووصل كاملاً.'],
};
const GENERAL_PRAISE = [
  '',
  '',
  'تعامل راقٍ وتوصيل في الموعد. أنصح بهم.',
  'السعر أنسب من السوق، وفحصت البضاعة قبل الدفع.',
  'عاشت إيدكم، ثاني مرة أشتري منكم.',
];
const COMPLAINTS = [
  {
    text: 'البضاعة جيدة لكن السائق تأخر ساعات عن الموعد.',
    reply: 'نعتذر عن التأخير. أضفنا سيارة ثانية لمنطقتكم.',
  },
  {
    text: 'الكرتون وصل ممزقاً، والقطعة سليمة. أتمنى تغليفاً أفضل.',
    reply: 'شكراً لتنبيهك. غيّرنا طريقة التغليف، وضمانك سارٍ كاملاً.',
  },
  { text: 'الرد على الرسائل بطيء، واضطررت للاتصال أكثر من مرة.', reply: null },
];

function generateOpinion(random: Random, store: DemoStore, category: Category) {
  const stars = random.pickItem(STAR_SAMPLES[store.verified ? 'verifiedStore' : 'otherStore']);
  if (stars <= 3) return { stars, ...random.pickItem(COMPLAINTS) };
  return { stars, text: random.pickItem([...CATEGORY_PRAISE[category], ...GENERAL_PRAISE]), reply: null };
}

/** Reviews about half of the delivered lines. The test buyer's are left for them to review. */
export async function seedReviews(
  context: ServerContext,
  random: Random,
  store: DemoStore,
  testBuyerId: string,
): Promise<void> {
  const orders = await context.database
    .selectFrom('orders')
    .select(['id', 'buyerId', 'items', 'endedAt'])
    .where('storeId', '=', store.id)
    .where('status', '=', 'delivered')
    .where('buyerId', '<>', testBuyerId)
    .orderBy('number')
    .$narrowType<{ endedAt: string }>()
    .execute();
  const lines = orders.flatMap((order) => order.items.map((item) => ({ order, item })));
  const reviews = random.pickItems(lines, Math.ceil(lines.length / 2)).map(({ order, item }) => {
    const opinion = generateOpinion(random, store, item.category);
    const reviewedAt = addMinutes(new Date(order.endedAt), random.getInteger(30, 180));
    return {
      ...createBackdatedColumns(reviewedAt),
      ...opinion,
      repliedAt: opinion.reply && addMinutes(reviewedAt, 45).toISOString(),
      orderId: order.id,
      productId: item.productId,
      storeId: store.id,
      buyerId: order.buyerId,
    };
  });
  await context.database.insertInto('reviews').values(reviews).execute();
  await updateStoreRating(context, store.id);
}
