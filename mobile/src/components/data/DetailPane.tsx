import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useCommonText } from '../../i18n';
import { IconButton } from '../buttons/IconButton';
import { Footer } from '../layout/Footer';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface DetailPaneProps {
  title: string;
  badge?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The detail side of a `SplitView`. */
export function DetailPane({ title, badge, footer, onClose, children }: DetailPaneProps) {
  const t = useCommonText();
  return (
    <Stack flex gap="none" role="region" aria-label={title}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack padding="lg">
          <Row>
            <Text flex role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {badge}
            <IconButton icon="close" variant="secondary" label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </Stack>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </Stack>
  );
}
