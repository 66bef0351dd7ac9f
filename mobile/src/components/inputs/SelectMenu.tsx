import { Stack } from '../layout/Stack';
import { Dialog } from '../modals/Dialog';
import type { Option } from '../types';
import { SelectMenuRow } from './SelectMenuRow';

export interface SelectMenuProps {
  /** `id` and `position` apply to the browser's dropdown. */
  id: string;
  position: 'top' | 'bottom';
  label: string;
  options: readonly Option<unknown>[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** The options of a Select in a sheet. The dropdown library's backdrop would hide them from VoiceOver. */
export default function SelectMenu({ label, options, selectedIndex, onSelect, onClose }: SelectMenuProps) {
  return (
    <Dialog visible title={label} onClose={onClose}>
      <Stack gap="xs">
        {options.map((option, index) => (
          <SelectMenuRow
            key={index}
            option={option}
            selected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
