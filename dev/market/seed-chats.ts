import { randomUUID } from 'node:crypto';
import { selectStoreProducts } from '@nahar/server/catalogue/store-products';
import { createCannedReply } from '@nahar/server/chat/canned-replies';
import { markConversationRead } from '@nahar/server/chat/mark-conversation';
import { openConversation } from '@nahar/server/chat/open-conversation';
import { sendMessage } from '@nahar/server/chat/send-message';
import type { ServerContext } from '@nahar/server/platform/context';
import type { User } from '@nahar/shared/accounts/types';
import type { OpenConversationInput } from '@nahar/shared/chat/schemas';
import type { Random } from '../seeded-random';
import type { DemoUsers } from './seed-users';

type ScriptLine = [sender: User, text: string, productId?: string];

const CANNED_REPLIES = [
  {
    question: 'هل توفّرون التركيب؟',
    answer: 'نعم، داخل بغداد. الأجور بين 400 و700 ألف دينار حسب حجم المنظومة، والكشف مجاني.',
  },
  { question: 'ما أوقات الدوام؟', answer: 'من السبت إلى الخميس، من التاسعة صباحاً إلى السادسة مساءً.' },
  {
    question: 'هل يوجد سعر للجملة؟',
    answer: 'نعم، من 30 لوحاً فأكثر. اكتب لنا الموديل والعدد ونرسل لك السعر.',
  },
];

/** The sender of the first line opens the conversation. Each sender has read everything before their line. */
async function seedConversation(
  context: ServerContext,
  input: OpenConversationInput,
  lines: [ScriptLine, ...ScriptLine[]],
): Promise<void> {
  const [[customer]] = lines;
  const { id: conversationId } = await openConversation(context, customer, input);
  for (const [sender, text, productId] of lines) {
    const { sequence } = await sendMessage(context, sender, {
      conversationId,
      clientId: randomUUID(),
      text,
      productId,
    });
    await markConversationRead(context, sender, { conversationId, sequence });
  }
}

export async function seedChats(
  context: ServerContext,
  random: Random,
  storeId: string,
  { buyer, owner, admin, otherBuyers }: DemoUsers,
): Promise<void> {
  for (const reply of CANNED_REPLIES) await createCannedReply(context, storeId, { ...reply, keywords: '' });
  const panel = await selectStoreProducts(context, storeId)
    .where('watts', '=', 585)
    .executeTakeFirstOrThrow();
  const pickBuyer = () => random.pickItem(otherBuyers);

  await seedConversation(context, { type: 'store', storeId }, [
    [pickBuyer(), 'عندي سبلت طن ونص وثلاجة ومجمدة. أي إنفرتر يكفيني؟'],
    [
      owner,
      'يكفيك إنفرتر 6 كيلو واط. وإذا أردت تشغيل السبلت ليلاً فتحتاج بطارية ليثيوم 10 كيلو واط ساعة على الأقل.',
    ],
  ]);
  await seedConversation(context, { type: 'store', storeId }, [
    [buyer, '', panel.id],
    [buyer, 'السلام عليكم، أحتاج 8 ألواح من هذا. هل هي متوفرة؟'],
    [owner, 'وعليكم السلام، أهلاً بك. نعم متوفرة، والتوصيل داخل بغداد خلال يوم.'],
    [buyer, 'وكم مدة الضمان؟'],
    [owner, '12 سنة من المصنع، ويمكنك فحص الألواح قبل الدفع.'],
  ]);
  await seedConversation(context, { type: 'store', storeId }, [
    [pickBuyer(), 'مرحباً، هل تعمل بطارية موتوما مع إنفرتر داي 6 كيلو؟'],
  ]);
  await seedConversation(context, { type: 'official' }, [
    [buyer, 'ماذا تعني العلامة الزرقاء بجانب اسم المتجر؟'],
    [admin, 'أهلاً بك. تعني أن فريق نهار راجع إجازة المتجر ووثّقه.'],
  ]);
  await seedConversation(context, { type: 'official' }, [
    [pickBuyer(), 'كيف أغيّر عنوان التوصيل بعد إرسال الطلب؟'],
  ]);
  await seedConversation(context, { type: 'official', storeId }, [
    [owner, 'وصلتنا قائمة أسعار جديدة. هل يمكن تحديث كل الأسعار مرة واحدة؟'],
    [
      admin,
      'نعم. صدّر منتجاتك إلى Excel من صفحة المنتجات، عدّل الأسعار، ثم استورد الملف. سترى التغييرات قبل تطبيقها.',
    ],
  ]);
}
