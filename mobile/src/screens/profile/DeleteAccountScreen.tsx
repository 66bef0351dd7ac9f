import { isolateText } from '@nahar/shared/text/bidi';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useDeleteAccountMutation, useListMembershipsQuery } from '../../api/accountApi';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  Row,
  Screen,
  SectionTitle,
  showToast,
  Text,
  type IconName,
} from '../../components';
import { usePrivacyText } from '../../i18n/privacy';
import type { Tone } from '../../theme';
import { findOwnedStore } from './findOwnedStore';
import { useSignOut } from './hooks/useSignOut';

const REMOVED_KEYS = ['profile', 'chats', 'progress', 'pending'] as const;
const RETAINED_KEYS = ['reviews', 'orders', 'open', 'block'] as const;

function BulletCard({ lines, icon, tone }: { lines: string[]; icon: IconName; tone: Tone }) {
  return (
    <Card>
      {lines.map((line) => (
        <Row key={line} align="start">
          <Icon name={icon} tone={tone} />
          <Text flex variant="small" tone="secondary">
            {line}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const t = usePrivacyText();
  const linkTo = useLinkTo();
  const signOut = useSignOut();
  const ownedStore = findOwnedStore(useListMembershipsQuery().data?.items ?? []);
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (result.error) return;
    signOut();
    showToast({ tone: 'success', message: t('deletion.done') });
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          requiresNetwork
          variant="danger"
          icon="trash-can-outline"
          label={t('deletion.action')}
          disabled={ownedStore !== undefined}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {ownedStore ? (
        <Banner
          tone="warning"
          message={t('deletion.ownsStore', { store: isolateText(ownedStore.name) })}
          action={{
            label: t('deletion.storeSettings'),
            onPress: () => linkTo(`/dashboard/${ownedStore.id}/settings`),
          }}
        />
      ) : (
        <Banner tone="error" message={t('deletion.warning')} />
      )}
      <SectionTitle title={t('deletion.removedTitle')} />
      <BulletCard
        icon="close-circle-outline"
        tone="error"
        lines={REMOVED_KEYS.map((key) => t(`deletion.removed.${key}`))}
      />
      <SectionTitle title={t('deletion.retainedTitle')} />
      <BulletCard
        icon="check-circle-outline"
        tone="info"
        lines={RETAINED_KEYS.map((key) => t(`deletion.retained.${key}`))}
      />
      <Text variant="small" tone="muted">
        {t('deletion.returning')}
      </Text>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.warning')}
        confirmationWord={t('deletion.confirmationWord')}
        confirmLabel={t('deletion.confirm')}
        loading={isLoading}
        error={error}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
