import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../layout/Divider';

const DEFAULT_DETAIL_WIDTH = 400;

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** Shown while there is no detail. With neither, the list takes the whole width. */
  placeholder?: ReactNode;
  /** Fixes the list's width, so that the detail takes the rest. */
  listWidth?: number;
  detailWidth?: number;
}

export function SplitView({
  list,
  detail,
  placeholder,
  listWidth,
  detailWidth = DEFAULT_DETAIL_WIDTH,
}: SplitViewProps) {
  const detailContent = detail || placeholder;
  return (
    <View style={styles.row}>
      <View style={listWidth && detailContent ? [styles.fixed, { width: listWidth }] : styles.fill}>
        {list}
      </View>
      {detailContent ? (
        <>
          <Divider vertical />
          <View style={listWidth ? styles.fill : [styles.fixed, { width: detailWidth }]}>
            {detailContent}
          </View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  fixed: { maxWidth: '55%' },
});
