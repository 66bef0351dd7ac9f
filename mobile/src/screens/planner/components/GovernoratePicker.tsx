import { useState } from 'react';
import { Card, Dialog, IconButton, SectionTitle } from '../../../components';
import { usePlannerText } from '../../../i18n/planner';
import { DeliverToChips } from '../../catalogue/components/DeliverToChips';

/** The first step, for a user whose governorate is not known. */
export function GovernorateCard() {
  const t = usePlannerText();
  return (
    <Card>
      <SectionTitle title={t('governorateTitle')} />
      <DeliverToChips hint={t('governorateHint')} />
    </Card>
  );
}

export function GovernorateButton() {
  const t = usePlannerText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="map-marker-outline" label={t('changeGovernorate')} onPress={() => setIsOpen(true)} />
      <Dialog visible={isOpen} title={t('governorateTitle')} onClose={() => setIsOpen(false)}>
        <DeliverToChips hint={t('governorateHint')} onChosen={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}
