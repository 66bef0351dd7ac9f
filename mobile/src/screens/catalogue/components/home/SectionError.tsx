import { useContext } from 'react';
import { Banner, OfflineContext, type AsyncQuery } from '../../../../components';
import { useCommonText, useErrorMessage } from '../../../../i18n';

/** A failed section of Home. Offline it renders nothing, because the screen's banner gives the cause. */
export function SectionError({ query }: { query: AsyncQuery<unknown> }) {
  const t = useCommonText();
  const getErrorMessage = useErrorMessage();
  if (useContext(OfflineContext)) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
