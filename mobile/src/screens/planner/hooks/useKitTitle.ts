import type { Kit } from '@nahar/shared/planner/kit';
import { isolateText } from '@nahar/shared/text/bidi';
import { useKitsText } from '../../../i18n/kits';
import { countKitStores } from '../kitLines';

export function useKitTitle(kit: Kit): string {
  const t = useKitsText();
  const count = countKitStores(kit);
  return count > 1
    ? t('fromStores', { count })
    : t('fromStore', { store: isolateText(kit.panel.product.store.name) });
}
