import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Icon, Pressable, Row, Text } from '../../../components';
import { FormTextField } from '../../../components/forms';
import { useCheckoutText } from '../../../i18n/checkout';
import type { CheckoutValues } from '../../../store/checkoutSlice';
import { createStyles } from '../../../theme';

export function NoteField() {
  const t = useCheckoutText();
  const styles = useStyles();
  const { initialValues } = useFormikContext<CheckoutValues>();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || initialValues.note !== '') {
    return (
      <FormTextField
        multiline
        optional
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        autoFocus={isExpanded}
      />
    );
  }
  return (
    <Pressable onPress={() => setIsExpanded(true)} style={styles.button}>
      <Row>
        <Icon name="note-edit-outline" tone="muted" />
        <Text flex variant="small" tone="secondary">
          {t('addNote')}
        </Text>
        <Icon name="plus" tone="accent" />
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
}));
