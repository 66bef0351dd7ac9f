import { isolateText } from '@nahar/shared/text/bidi';
import { useState, type ReactNode } from 'react';
import { Button, ConfirmDialog, ReasonDialog, showToast } from '../../../components';
import { useAdminDecisionText } from '../../../i18n/adminDecisions';
import { useAuditLogText } from '../../../i18n/auditLog';

/** These decisions restrict someone, so each one asks for a reason. */
const ADVERSE_ACTIONS = [
  'store_rejected',
  'store_suspended',
  'store_unverified',
  'product_hidden',
  'order_ended',
  'buyer_blocked',
] as const;
const REASON_KEYS = ['first', 'second', 'third'] as const;

type AdverseAction = (typeof ADVERSE_ACTIONS)[number];
type DecisionAction =
  | AdverseAction
  | 'store_approved'
  | 'store_reinstated'
  | 'store_verified'
  | 'product_restored'
  | 'buyer_unblocked';

function isAdverseAction(action: DecisionAction): action is AdverseAction {
  return ADVERSE_ACTIONS.some((adverseAction) => adverseAction === action);
}

interface DecisionButtonProps {
  action: DecisionAction;
  /** The name of the store, product, order or buyer, for the dialog's title. */
  subject: string;
  isPrimary?: boolean;
  sendDecision: (reason?: string) => Promise<{ error?: unknown }>;
  onDecided?: () => void;
  /** Extra content for the dialog. */
  children?: ReactNode;
}

/** A button that asks for confirmation or a reason, then sends an admin's decision. */
export function DecisionButton({
  action,
  subject,
  isPrimary,
  sendDecision,
  onDecided,
  children,
}: DecisionButtonProps) {
  const t = useAdminDecisionText();
  const auditLogText = useAuditLogText();
  const [dialog, setDialog] = useState<{ loading?: boolean; error?: unknown } | null>(null);
  const label = t(`${action}.label`);

  async function confirmDecision(reason?: string) {
    setDialog({ loading: true });
    const { error } = await sendDecision(reason);
    if (error) return setDialog({ error });
    setDialog(null);
    showToast({ tone: 'success', message: auditLogText(`actions.${action}`) });
    onDecided?.();
  }

  const dialogProps = {
    ...dialog,
    visible: dialog !== null,
    title: t(`${action}.title`, { subject: isolateText(subject) }),
    message: t(`${action}.message`),
    confirmLabel: label,
    onClose: () => setDialog(null),
    children,
  };
  const buttonProps = {
    label,
    flex: true,
    compact: true,
    requiresNetwork: true,
    onPress: () => setDialog({}),
  };

  return isAdverseAction(action) ? (
    <>
      <Button {...buttonProps} variant="danger" />
      <ReasonDialog
        {...dialogProps}
        reasons={REASON_KEYS.map((key) => t(`${action}.reasons.${key}`))}
        onConfirm={confirmDecision}
      />
    </>
  ) : (
    <>
      <Button {...buttonProps} variant={isPrimary ? 'primary' : 'outline'} />
      <ConfirmDialog {...dialogProps} onConfirm={() => confirmDecision()} />
    </>
  );
}
