import { Screen } from '../../../components';
import { DetailPane, type DetailPaneProps } from '../../../components/data/DetailPane';
import { useAdminText } from '../../../i18n/admin';
import { useIsWide } from '../../../theme';

/** A whole screen on a phone, and the side of a split view on a wide screen. */
export function AdminDetail(props: DetailPaneProps) {
  const t = useAdminText();
  if (useIsWide()) return <DetailPane {...props} />;
  return (
    <Screen title={props.title} subtitle={t('title')} footer={props.footer}>
      {props.children}
    </Screen>
  );
}
