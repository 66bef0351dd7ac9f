import { useState } from 'react';
import {
  Card,
  Chip,
  ChipRow,
  Dialog,
  IconButton,
  SectionTitle,
  Text,
  useGovernorateOptions,
} from '../../../components';
import { usePlannerText } from '../../../i18n/planner';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { governorateChosen, selectGovernorate } from '../../../store/preferencesSlice';

function GovernorateChoices({ onChosen }: { onChosen?: () => void }) {
  const t = usePlannerText();
  const dispatch = useAppDispatch();
  const governorate = useAppSelector(selectGovernorate);
  const chips = useGovernorateOptions().map(({ value, label }) => (
    <Chip
      key={value}
      label={label}
      selected={value === governorate}
      onPress={() => {
        dispatch(governorateChosen(value));
        onChosen?.();
      }}
    />
  ));
  return (
    <>
      <Text variant="small" tone="secondary">
        {t('governorateHint')}
      </Text>
      <ChipRow wrap>{chips}</ChipRow>
    </>
  );
}

/** The first step, for a user whose governorate is not known. */
export function GovernorateCard() {
  const t = usePlannerText();
  return (
    <Card>
      <SectionTitle title={t('governorateTitle')} />
      <GovernorateChoices />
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
        <GovernorateChoices onChosen={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}
