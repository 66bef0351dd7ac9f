import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { useState } from 'react';
import { useUpdateProductMutation } from '../../../../api/storeProductsApi';
import { Banner, Button, ConfirmDialog, showToast, useErrorToast } from '../../../../components';
import { useStoreProductsText } from '../../../../i18n/storeProducts';

/** Archives or restores the product at once, and leaves the form's unsaved edits as they are. */
export function ArchiveControl({ product }: { product: StoreProduct }) {
  const t = useStoreProductsText();
  const showErrorToast = useErrorToast();
  const [updateProduct, { isLoading }] = useUpdateProductMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function setActive(active: boolean) {
    setIsConfirming(false);
    const { error } = await updateProduct({
      storeId: product.storeId,
      productId: product.id,
      changes: { active },
    });
    if (error) showErrorToast(error);
    else if (!active) showToast({ tone: 'success', message: t('form.archivedNotice') });
  }

  if (!product.active) {
    const action = { label: t('form.restore'), onPress: () => void setActive(true) };
    return (
      <Banner tone="warning" icon="archive-outline" message={t('form.archivedNotice')} action={action} />
    );
  }
  return (
    <>
      <Button
        requiresNetwork
        variant="danger"
        icon="archive-outline"
        label={t('form.archive')}
        loading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('form.archive')}
        message={t('form.archiveMessage')}
        confirmLabel={t('form.archiveConfirm')}
        onConfirm={() => void setActive(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
