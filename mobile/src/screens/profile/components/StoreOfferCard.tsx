import { STORE_PERMISSIONS, type StoreMembership } from '@nahar/shared/stores/types';
import { useAnswerStoreOfferMutation } from '../../../api/accountApi';
import {
  Button,
  Card,
  Row,
  showToast,
  Stack,
  StoreAvatar,
  StoreName,
  Text,
  useErrorToast,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfileText } from '../../../i18n/profile';

/** An invitation to a store's staff, or an offer of its ownership. */
export function StoreOfferCard({ membership: { store, role, perms } }: { membership: StoreMembership }) {
  const t = useProfileText();
  const format = useFormat();
  const showErrorToast = useErrorToast();
  const [answerOffer, { isLoading, originalArgs }] = useAnswerStoreOfferMutation();
  const isInvitation = role === 'invited';
  const permissions = format.list(
    STORE_PERMISSIONS.filter((name) => perms[name]).map((name) => t(`stores.permissions.${name}`)),
  );

  async function sendAnswer(answer: 'accept' | 'decline') {
    const { error } = await answerOffer({
      storeId: store.id,
      offer: isInvitation ? 'staff' : 'transfer',
      answer,
    });
    if (error) showErrorToast(error);
    else if (answer === 'decline') showToast({ tone: 'info', message: t('stores.declined') });
    else showToast({ tone: 'success', message: t(isInvitation ? 'stores.joined' : 'stores.transferred') });
  }

  return (
    <Card highlighted>
      <Row gap="md">
        <StoreAvatar store={store} />
        <Stack flex gap="none">
          <StoreName store={store} variant="subheading" />
          <Text variant="small" tone="accent">
            {t(isInvitation ? 'stores.invitation' : 'stores.transfer')}
          </Text>
        </Stack>
      </Row>
      <Text variant="small" tone="secondary">
        {isInvitation ? t('stores.invitationDetails', { permissions }) : t('stores.transferDetails')}
      </Text>
      <Row>
        {(['accept', 'decline'] as const).map((answer) => (
          <Button
            key={answer}
            flex
            requiresNetwork
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`stores.${answer}`)}
            disabled={isLoading}
            loading={isLoading && originalArgs?.answer === answer}
            onPress={() => sendAnswer(answer)}
          />
        ))}
      </Row>
    </Card>
  );
}
