import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, ListRow } from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useOrdersText } from '../../../i18n/orders';
import { callPhone } from '../../../services/phone.service';

/** In a narrower window, relative to the text size, a labelled button would wrap the phone number. */
const MIN_WIDTH_FOR_LABEL = 360;

interface ContactRowProps {
  leading: ReactNode;
  name: string;
  phone: string | null;
}

export function ContactRow({ leading, name, phone }: ContactRowProps) {
  const t = useOrdersText();
  const common = useCommonText();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  if (!phone) return <ListRow leading={leading} title={name} />;

  const callLabel = t('callContact', { name });
  const callProps = { icon: 'phone', onPress: () => callPhone(phone) } as const;
  const callButton =
    width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
      <Button
        compact
        variant="outline"
        label={common('call')}
        accessibilityLabel={callLabel}
        {...callProps}
      />
    ) : (
      <IconButton variant="secondary" tone="accent" label={callLabel} {...callProps} />
    );
  return <ListRow leading={leading} title={name} subtitle={format.phone(phone)} trailing={callButton} />;
}
