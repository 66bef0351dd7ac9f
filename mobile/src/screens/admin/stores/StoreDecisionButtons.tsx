import type { AdminStoreDetail } from '@nahar/shared/admin/types';
import { listStoreTransitions } from '@nahar/shared/stores/status';
import { useState } from 'react';
import { useDecideOnStoreMutation } from '../../../api/adminApi';
import { Banner, Checkbox, Row } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { DecisionButton } from '../components/DecisionButton';

export function StoreDecisionButtons({
  store,
  onDecided,
}: {
  store: AdminStoreDetail;
  onDecided?: () => void;
}) {
  const t = useAdminText();
  const [decideOnStore] = useDecideOnStoreMutation();
  const [grantsBadge, setGrantsBadge] = useState(store.verified);
  const { id: storeId, name, status, verified, pendingOrderCount } = store;

  return (
    <Row wrap>
      {status === 'approved' && (
        <DecisionButton
          isPrimary
          action={verified ? 'store_unverified' : 'store_verified'}
          subject={name}
          sendDecision={(reason) => decideOnStore({ storeId, verified: !verified, reason })}
        />
      )}
      {listStoreTransitions(status).map(({ to, event }) => (
        <DecisionButton
          key={event}
          isPrimary
          action={event}
          subject={name}
          sendDecision={(reason) =>
            decideOnStore({
              storeId,
              status: to,
              reason,
              verified: event === 'store_approved' ? grantsBadge : undefined,
            })
          }
          onDecided={onDecided}
        >
          {event === 'store_approved' && (
            <Checkbox label={t('stores.grantBadge')} value={grantsBadge} onChange={setGrantsBadge} />
          )}
          {event === 'store_suspended' && pendingOrderCount > 0 && (
            <Banner tone="warning" message={t('stores.pendingOrdersWarning', { pendingOrderCount })} />
          )}
        </DecisionButton>
      ))}
    </Row>
  );
}
