import type { Governorate } from '@nahar/shared/geography/governorates';
import { useState } from 'react';
import { Chip, ChipRow, Dialog, Icon, Pressable, Text, useGovernorateOptions } from '../../../components';
import { useFormat } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { governorateChosen, selectGovernorate } from '../../../store/preferencesSlice';
import { createStyles } from '../../../theme';

/** Shows and changes the governorate that prices and delivery terms are given for. */
export function DeliverToButton() {
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const governorate = useAppSelector(selectGovernorate);
  const options = [...useGovernorateOptions(), { value: null, label: t('home.anywhere') }];
  const [isOpen, setIsOpen] = useState(false);

  function chooseGovernorate(value: Governorate | null) {
    dispatch(governorateChosen(value));
    setIsOpen(false);
  }

  return (
    <>
      <Pressable onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="map-marker" size={16} tone="accent" />
        <Text variant="caption" weight="medium" tone="accent" numberOfLines={1}>
          {governorate
            ? t('home.deliverTo', { governorate: format.governorate(governorate) })
            : t('home.chooseGovernorate')}
        </Text>
        <Icon name="chevron-down" size={16} tone="accent" />
      </Pressable>
      <Dialog visible={isOpen} title={t('home.chooseGovernorate')} onClose={() => setIsOpen(false)}>
        <Text variant="small" tone="secondary">
          {t('home.governorateHint')}
        </Text>
        <ChipRow wrap>
          {options.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              selected={value === governorate}
              onPress={() => chooseGovernorate(value)}
            />
          ))}
        </ChipRow>
      </Dialog>
    </>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  // The negative margin keeps a full touch target within the height of a subtitle.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
}));
