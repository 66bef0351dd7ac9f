import { IconButton, showToast, useErrorToast } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { shareLink } from '../../../services/share.service';

export function ShareButton({ title, path }: { title: string; path: string }) {
  const common = useCommonText();
  const t = useCatalogueText();
  const showErrorToast = useErrorToast();

  async function handlePress() {
    const outcome = await shareLink(title, path).catch(showErrorToast);
    if (outcome === 'copied')
      showToast({ tone: 'success', icon: 'link-variant', message: t('product.linkCopied') });
  }

  return <IconButton icon="share-variant-outline" label={common('share')} onPress={handlePress} />;
}
