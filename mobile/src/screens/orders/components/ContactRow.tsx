import type { ReactNode } from 'react';
import { Button, ListRow } from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useOrdersText } from '../../../i18n/orders';
import { callPhone } from '../../../services/phone.service';

interface ContactRowProps {
  leading: ReactNode;
  name: string;
  phone: string | null;
}

export function ContactRow({ leading, name, phone }: ContactRowProps) {
  const t = useOrdersText();
  const common = useCommonText();
  const format = useFormat();
  if (!phone) return <ListRow leading={leading} title={name} />;

  const callButton = (
    <Button
      compact
      variant="outline"
      icon="phone"
      label={common('call')}
      accessibilityLabel={t('callContact', { name })}
      onPress={() => callPhone(phone)}
    />
  );
  return <ListRow leading={leading} title={name} subtitle={format.phone(phone)} trailing={callButton} />;
}
