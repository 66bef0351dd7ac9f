import type { ReactNode } from 'react';
import { useCommonText, useErrorMessage } from '../../i18n';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';

export interface DecisionDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** A translated message, or the error of a failed request. */
  error?: unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** The frame that ConfirmDialog and ReasonDialog share: a message, an error and two buttons. */
export function DecisionDialog(
  props: DecisionDialogProps & { onConfirm: () => void; confirmDisabled?: boolean; hasChanges?: boolean },
) {
  const { title, message, confirmLabel, cancelLabel, destructive, loading, error, onClose, children } = props;
  const t = useCommonText();
  const getErrorMessage = useErrorMessage();

  const footer = (
    <>
      {error ? (
        <Banner tone="error" message={typeof error === 'string' ? error : getErrorMessage(error)} />
      ) : null}
      <Row wrap>
        <Button
          flex
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          disabled={props.confirmDisabled}
          onPress={props.onConfirm}
        />
        <Button flex label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
      </Row>
    </>
  );

  return (
    <Dialog visible title={title} onClose={onClose} hasChanges={props.hasChanges} footer={footer}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
    </Dialog>
  );
}
