import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Banner, Button, IconButton, Row, Screen, showToast } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useComponentText } from '../../../../i18n/components';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { DiscardGuard } from '../../../../navigation/DiscardGuard';
import { usePhotoUpload } from '../../../photos/usePhotoUpload';
import { useDashboardNavigation } from '../../navigation';
import { useDashboardStore } from '../../useDashboardStore';
import { ArchiveControl } from './ArchiveControl';
import { BasicsSection, DetailsSection, PricingSection, SpecsSection } from './fieldSections';
import { PhotosSection } from './PhotosSection';
import { toFormValues } from './productFormValues';
import { useProductForm } from './useProductForm';

type NextStep = 'close' | 'addAnother';

export function ProductForm({ product }: { product?: StoreProduct }) {
  const t = useStoreProductsText();
  const common = useCommonText();
  const componentText = useComponentText();
  const navigation = useDashboardNavigation();
  const { store } = useDashboardStore();
  const scrollRef = useRef<ScrollView>(null);
  const nextStepRef = useRef<NextStep>('close');
  const { formik, priceDialog } = useProductForm(product, handleSaved);
  const photoUpload = usePhotoUpload({
    kind: 'product',
    onUploaded: (url) =>
      formik.setFormikState((state) => ({
        ...state,
        values: { ...state.values, photos: [...state.values.photos, url] },
      })),
  });
  const hasPendingPhotos = photoUpload.uploads.length > 0;
  const isListed = product?.active && product.hiddenReason === null && store.status === 'approved';

  function handleSaved({ category, brand, saleUnit, warrantyMonths }: StoreProduct) {
    showToast({ tone: 'success', message: product ? common('saved') : t('form.added') });
    if (nextStepRef.current === 'close')
      return navigation.navigate('DashboardTabs', { screen: 'StoreProducts', merge: true }, { pop: true });
    formik.resetForm({ values: toFormValues({ category, brand, saleUnit, warrantyMonths }) });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function submitForm(nextStep: NextStep) {
    if (hasPendingPhotos) return showToast({ tone: 'info', message: t('form.photosPending') });
    nextStepRef.current = nextStep;
    const errors = await formik.validateForm();
    if (Object.keys(errors).length > 0) showToast({ tone: 'error', message: componentText('invalidForm') });
    await formik.submitForm();
  }

  const footer = (
    <Row>
      <Button
        flex
        requiresNetwork
        label={common('save')}
        loading={formik.isSubmitting}
        onPress={() => submitForm('close')}
      />
      {!product && (
        <Button
          flex
          requiresNetwork
          variant="secondary"
          label={t('form.saveAndAdd')}
          disabled={formik.isSubmitting}
          onPress={() => submitForm('addAnother')}
        />
      )}
    </Row>
  );
  const viewButton = isListed && (
    <IconButton
      icon="eye-outline"
      label={t('form.view')}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t(product ? 'form.editTitle' : 'form.newTitle')}
        subtitle={store.name}
        actions={viewButton}
        footer={footer}
        scrollRef={scrollRef}
      >
        {product?.hiddenReason ? (
          <Banner tone="error" title={t('hidden')} message={product.hiddenReason} />
        ) : null}
        {product && !product.active && <ArchiveControl product={product} />}
        <BasicsSection />
        <PricingSection />
        <PhotosSection {...photoUpload} />
        <SpecsSection />
        <DetailsSection />
        {product?.active && <ArchiveControl product={product} />}
      </Screen>
      {priceDialog}
      <DiscardGuard hasChanges={(formik.dirty || hasPendingPhotos) && !formik.isSubmitting} />
    </FormikProvider>
  );
}
