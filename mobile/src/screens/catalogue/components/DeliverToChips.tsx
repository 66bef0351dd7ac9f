import type { Governorate } from '@nahar/shared/geography/governorates';
import { Chip, ChipRow, Text, useGovernorateOptions } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { governorateChosen, selectGovernorate } from '../../../store/preferencesSlice';

interface DeliverToChipsProps {
  hint: string;
  /** Adds a chip that clears the governorate. */
  anywhereLabel?: string;
  onChosen?: () => void;
}

/** A chip for each governorate, which makes it the "deliver to" one. */
export function DeliverToChips({ hint, anywhereLabel, onChosen }: DeliverToChipsProps) {
  const dispatch = useAppDispatch();
  const governorate = useAppSelector(selectGovernorate);
  const anywhereOptions = anywhereLabel ? [{ value: null, label: anywhereLabel }] : [];
  const options = [...useGovernorateOptions(), ...anywhereOptions];

  function chooseGovernorate(value: Governorate | null) {
    dispatch(governorateChosen(value));
    onChosen?.();
  }

  return (
    <>
      <Text variant="small" tone="secondary">
        {hint}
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
    </>
  );
}
