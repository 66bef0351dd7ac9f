import { useContext } from 'react';
import { useCommonText, useErrorMessage } from '../../i18n';
import { useComponentText } from '../../i18n/components';
import { isRequestError } from '../../i18n/errors';
import type { Action } from '../types';
import { EmptyState } from './EmptyState';
import { OfflineContext } from './OfflineContext';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const common = useCommonText();
  const t = useComponentText();
  const message = useErrorMessage()(error);
  const isOffline = useContext(OfflineContext);
  const action: Action | undefined = onRetry && { label: common('retry'), icon: 'refresh', onPress: onRetry };

  if (isRequestError(error) && error.code === 'not_found') {
    return <EmptyState icon="magnify-close" title={t('notFoundTitle')} message={message} action={action} />;
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('errorTitle')}
        message={t('offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errorTitle')}
      message={message}
      action={action}
    />
  );
}
