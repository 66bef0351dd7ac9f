import { useEffect, useRef } from 'react';
import type { CellRendererProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { createStyles, useDirection } from '../../theme';
import type { Option } from '../types';
import { MenuFocus } from './MenuFocus';
import type { SelectMenuProps } from './SelectMenu';
import { SelectMenuRow } from './SelectMenuRow';

const MIN_MENU_WIDTH = 200;
/** React Native's Role type has no `listbox`, which browsers require around options. */
const LISTBOX_PROPS: object = { role: 'listbox' };

interface MenuItem extends Option<unknown> {
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Replaces the library's row, which has no role and no selected state. */
function MenuCell({ item, onLayout }: CellRendererProps<MenuItem>) {
  return (
    <SelectMenuRow option={item} selected={item.isSelected} onLayout={onLayout} onPress={item.onPress} />
  );
}

/** The open list of a Select, anchored to its parent view. */
export default function SelectMenu({
  id,
  label,
  position,
  options,
  selectedIndex,
  onSelect,
  onClose,
}: SelectMenuProps) {
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const { isRtl } = useDirection();

  useEffect(() => {
    dropdownRef.current?.open();
  }, []);

  const items = options.map<MenuItem>((option, index) => ({
    ...option,
    index,
    isSelected: index === selectedIndex,
    onPress: () => onSelect(index),
  }));

  return (
    <Dropdown
      ref={dropdownRef}
      mode="auto"
      data={items}
      labelField="label"
      valueField="index"
      value={items[selectedIndex]}
      onChange={(item: MenuItem) => item.onPress()}
      onBlur={onClose}
      dropdownPosition={position}
      inverted={false}
      autoScroll={false}
      placeholder=""
      renderRightIcon={() => null}
      selectedTextStyle={styles.hidden}
      style={styles.anchor}
      containerStyle={[styles.list, isRtl && styles.rtlList]}
      flatListProps={{
        id,
        accessibilityLabel: label,
        initialNumToRender: items.length,
        CellRendererComponent: MenuCell,
        ListHeaderComponent: <MenuFocus listId={id} label={label} />,
        ...LISTBOX_PROPS,
      }}
    />
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  anchor: { position: 'absolute', top: 0, bottom: 0, start: 0, width: '100%', minWidth: MIN_MENU_WIDTH },
  hidden: { display: 'none' },
  list: {
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  // The library offsets its list from the left edge.
  rtlList: { alignSelf: 'flex-end' },
}));
