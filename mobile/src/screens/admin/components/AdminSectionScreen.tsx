import { Screen, type ScreenProps } from '../../../components';
import { useAdminText } from '../../../i18n/admin';
import { InboxButton } from '../../../navigation/HeaderButtons';
import { useIsWide } from '../../../theme';

/** `Screen` for the root of a console section. It has no Back button beside the sidebar. */
export function AdminSectionScreen({ actions, ...screenProps }: ScreenProps) {
  const t = useAdminText();
  const isWide = useIsWide();
  const headerActions = (
    <>
      {actions}
      <InboxButton />
    </>
  );
  return <Screen subtitle={t('title')} showBack={!isWide} {...screenProps} actions={headerActions} />;
}
