import { AVATAR_COLORS } from '@nahar/shared/tokens/colors';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Photo } from '../photos/Photo';

const EMBLEMS: IconName[] = [
  'weather-sunset-up',
  'waves',
  'lightning-bolt',
  'white-balance-sunny',
  'solar-power-variant',
  'solar-panel',
];
const CORNER_RATIO = 0.28;
const EMBLEM_RATIO = 0.6;

function hashId(id: string): number {
  return [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

interface StoreAvatarProps {
  store: { id: string; logoUrl?: string | null };
  size?: number;
}

/** The store's logo, or else an emblem and a colour that are derived from its id. */
export const StoreAvatar = memo(function StoreAvatar({ store, size = 40 }: StoreAvatarProps) {
  const hash = hashId(store.id);
  const shape = { width: size, height: size, borderRadius: size * CORNER_RATIO };
  const emblem = (
    <View style={[styles.emblem, shape, { backgroundColor: AVATAR_COLORS[hash % AVATAR_COLORS.length] }]}>
      <Icon
        name={EMBLEMS[hash % EMBLEMS.length] ?? 'solar-panel'}
        size={Math.round(size * EMBLEM_RATIO)}
        tone="onBrand"
      />
    </View>
  );
  return store.logoUrl ? <Photo url={store.logoUrl} fallback={emblem} style={shape} /> : emblem;
});

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
