import type { Category } from '@nahar/shared/catalogue/types';
import { Image } from 'expo-image';
import type { DimensionValue } from 'react-native';
import accessory from '../../assets/art/accessory.svg';
import battery from '../../assets/art/battery.svg';
import cable from '../../assets/art/cable.svg';
import controller from '../../assets/art/controller.svg';
import inverter from '../../assets/art/inverter.svg';
import logo from '../../assets/art/logo.svg';
import panel from '../../assets/art/panel.svg';

const CATEGORY_DRAWINGS: Record<Category, number> = {
  panel,
  battery,
  inverter,
  controller,
  cable,
  accessory,
};

function Drawing({ source, size }: { source: number; size: DimensionValue }) {
  return (
    <Image source={source} accessibilityLabel="" contentFit="contain" style={{ width: size, height: size }} />
  );
}

export function CategoryArt({ category, size = 56 }: { category: Category; size?: DimensionValue }) {
  return <Drawing source={CATEGORY_DRAWINGS[category]} size={size} />;
}

export function Logo({ size = 48 }: { size?: number }) {
  return <Drawing source={logo} size={size} />;
}
