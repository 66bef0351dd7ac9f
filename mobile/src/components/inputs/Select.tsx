import { lazy, Suspense, useId, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useComponentText } from '../../i18n/components';
import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import type { ChoiceProps } from '../types';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

// The browser's dropdown library imports all of lodash, so it loads when a list first opens.
const SelectMenu = lazy(() => import('./SelectMenu'));

/** A field below this fraction of the window's height opens its list upwards. */
const OPEN_UPWARDS_THRESHOLD = 0.62;

export interface SelectProps<Value> extends ChoiceProps<Value>, FieldProps {
  placeholder?: string;
  icon?: IconName;
  variant?: 'field' | 'inline';
}

export function Select<Value>(props: SelectProps<Value>) {
  const { options, value, onChange, disabled, placeholder, icon, variant = 'field', ...fieldProps } = props;
  const t = useComponentText();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const menuId = useId();
  const triggerRef = useRef<View>(null);
  const [menuPosition, setMenuPosition] = useState<'top' | 'bottom' | null>(null);
  const selectedOption = options.find((option) => option.value === value);
  const isInline = variant === 'inline';
  const isOpen = menuPosition !== null;

  function openMenu() {
    triggerRef.current?.measureInWindow((_x, y) => {
      setMenuPosition(y > windowHeight * OPEN_UPWARDS_THRESHOLD ? 'top' : 'bottom');
    });
  }

  const content = (
    <>
      {icon && <Icon name={icon} tone={isInline ? 'text' : 'accent'} />}
      <Text
        variant={isInline ? 'label' : 'body'}
        tone={selectedOption ? 'text' : 'muted'}
        flex={!isInline}
        numberOfLines={1}
      >
        {selectedOption?.label ?? placeholder ?? t('choose')}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </>
  );

  return (
    <Field hideLabel={isInline} {...fieldProps}>
      <View>
        <Pressable
          ref={triggerRef}
          role="combobox"
          label={fieldProps.label}
          accessibilityValue={{ text: selectedOption?.label }}
          aria-expanded={isOpen}
          aria-controls={isOpen ? menuId : undefined}
          disabled={disabled}
          onPress={openMenu}
          style={styles.trigger}
        >
          {isInline ? (
            <Row gap="xs">{content}</Row>
          ) : (
            <InputFrame filled={Boolean(value)} focused={isOpen} invalid={Boolean(fieldProps.error)}>
              {content}
            </InputFrame>
          )}
        </Pressable>
        {isOpen && (
          <Suspense>
            <SelectMenu
              id={menuId}
              label={fieldProps.label}
              position={menuPosition}
              options={options}
              selectedIndex={options.findIndex((option) => option === selectedOption)}
              onSelect={(index) => {
                const option = options[index];
                setMenuPosition(null);
                if (option) onChange(option.value);
              }}
              onClose={() => setMenuPosition(null)}
            />
          </Suspense>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  trigger: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.md,
    outlineOffset: 1,
  },
}));
