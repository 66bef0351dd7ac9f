import { useEffect, useRef } from 'react';
import { I18nManager, Platform, type CellRendererProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { createStyles, useDirection } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';
import type { Option } from '../types';
import { MenuFocus } from './MenuFocus';

const MIN_MENU_WIDTH = 200;

interface MenuItem extends Option<unknown> {
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Replaces the library's row, which has no role and no selected state. */
function MenuRow({ item, onLayout }: CellRendererProps<MenuItem>) {
  const styles = useStyles();
  return (
    <Pressable
      role="option"
      aria-selected={item.isSelected}
      onLayout={onLayout}
      onPress={item.onPress}
      style={[styles.row, item.isSelected && styles.selectedRow]}
    >
      {item.icon && <Icon name={item.icon} tone="secondary" />}
      <Text flex weight={item.isSelected ? 'bold' : 'regular'}>
        {item.label}
      </Text>
      <TextSlot variant="caption" tone="secondary">
        {item.description}
      </TextSlot>
      {item.isSelected && <Icon name="check" tone="accent" />}
    </Pressable>
  );
}

interface SelectMenuProps {
  id: string;
  label: string;
  position: 'top' | 'bottom';
  options: readonly Option<unknown>[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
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
  // The library offsets its list from the edge that I18nManager implies, not from the layout's start edge.
  const isOppositeEdge = useDirection().isRtl !== Boolean(I18nManager.isRTL);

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
      autoScroll={Platform.OS !== 'web'}
      placeholder=""
      renderRightIcon={() => null}
      selectedTextStyle={styles.hidden}
      style={styles.anchor}
      containerStyle={[styles.list, isOppositeEdge && styles.oppositeEdge]}
      flatListProps={{
        id,
        accessibilityLabel: label,
        initialNumToRender: items.length,
        CellRendererComponent: MenuRow,
        ListHeaderComponent: <MenuFocus listId={id} label={label} />,
        // React Native's Role type has no `listbox`, which browsers require around options.
        ...Platform.select<object>({ web: { role: 'listbox' } }),
      }}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  anchor: { position: 'absolute', top: 0, bottom: 0, start: 0, width: '100%', minWidth: MIN_MENU_WIDTH },
  hidden: { display: 'none' },
  list: {
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  oppositeEdge: { alignSelf: 'flex-end' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  selectedRow: { backgroundColor: colors.divider },
}));
