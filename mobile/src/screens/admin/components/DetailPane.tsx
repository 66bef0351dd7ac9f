import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Footer, IconButton, Row, Screen, Stack, Text } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { useIsWide } from '../../../theme';

interface DetailPaneProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A whole screen on a phone, and the side of a split view on a wide screen. */
export function DetailPane({ title, footer, onClose, children }: DetailPaneProps) {
  const t = useAdminText();
  const common = useCommonText();
  const isWide = useIsWide();
  if (!isWide) {
    return (
      <Screen title={title} subtitle={t('title')} footer={footer}>
        {children}
      </Screen>
    );
  }

  return (
    <Stack flex gap="none" role="region" aria-label={title}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack padding="lg">
          <Row>
            <Text flex role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <IconButton icon="close" variant="secondary" label={common('close')} onPress={onClose} />
          </Row>
          {children}
        </Stack>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </Stack>
  );
}
