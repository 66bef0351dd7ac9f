import { useComponentText } from '../../i18n/components';
import { createStyles, useTheme } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { STAR_COUNTS } from '../market/Rating';
import { Field, type FieldProps } from './Field';

interface StarsInputProps extends FieldProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarsInput({ value, onChange, ...fieldProps }: StarsInputProps) {
  const t = useComponentText();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} justify="center">
        {STAR_COUNTS.map((count) => (
          <Pressable
            key={count}
            role="radio"
            label={t('stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Icon
              name={count <= value ? 'star' : 'star-outline'}
              size={40}
              color={count <= value ? colors.star : colors.muted}
            />
          </Pressable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  star: { padding: spacing.xs, borderRadius: radius.pill },
}));
