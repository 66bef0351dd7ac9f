import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import type { NavigationItem } from '../types';

interface NavigationDiscProps {
  item: NavigationItem;
  size: number;
  idleColor: string;
}

export function NavigationDisc({ item, size, idleColor }: NavigationDiscProps) {
  const styles = useStyles();
  const { active, icon, activeIcon = icon } = item;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: idleColor },
        active && styles.active,
      ]}
    >
      <Icon name={active ? activeIcon : icon} size={22} tone={active ? 'onBrand' : 'secondary'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  active: { backgroundColor: colors.brand },
}));
