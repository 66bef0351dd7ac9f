import { SIZES } from '@nahar/shared/tokens/metrics';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Dialog, Icon, Pressable, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';
import { createStyles } from '../../../theme';
import { DeliverToChips } from './DeliverToChips';

/** Shows and changes the governorate that prices and delivery terms are given for. */
export function DeliverToButton() {
  const t = useCatalogueText();
  const format = useFormat();
  const styles = useStyles();
  const governorate = useAppSelector(selectGovernorate);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const { width } = useWindowDimensions();

  function getLabel(): string {
    if (!governorate) return t('home.chooseGovernorate');
    const name = format.governorate(governorate);
    return width < SIZES.smallPhoneBreakpoint ? name : t('home.deliverTo', { governorate: name });
  }

  return (
    <>
      <Pressable onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="map-marker" size={16} tone="accent" />
        <Text variant="caption" weight="medium" tone="accent" numberOfLines={1}>
          {getLabel()}
        </Text>
        <Icon name="chevron-down" size={16} tone="accent" />
      </Pressable>
      <Dialog visible={isOpen} title={t('home.chooseGovernorate')} onClose={closeDialog}>
        <DeliverToChips
          hint={t('home.governorateHint')}
          anywhereLabel={t('home.anywhere')}
          onChosen={closeDialog}
        />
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
