import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SheetPanel } from '../../components/SheetPanel/SheetPanel';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useSession } from '../../hooks/useSession';
import { useSaveShopItem } from '../../hooks/useShopItems';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { StockConflictError } from '../../services/ShopItemWriter';
import type { ShopItem } from '../../types/api';
import {
  createBlankItemValues,
  type ShopItemFormOutput,
  shopItemFormSchema,
  toItemFormValues,
} from '../../utils/shopItemForm';
import { PhotoField, useIsAddingPhotos } from '../common/PhotoField/PhotoField';
import { LeaveGuard } from '../shop/LeaveGuard';
import { CategoryFields } from './CategoryFields';
import { OfferFields } from './OfferFields';
import { SaveStatus } from './SaveStatus';
import { styles } from './styles';

/** `original` is null for a new item. */
export function ShopItemEditor({ original }: { original: ShopItem | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { user } = useSession();
  const { saveItem, uploadIndex } = useSaveShopItem(original);
  const isAddingPhotos = useIsAddingPhotos();
  const [isSaved, setIsSaved] = useState(false);
  const form = useZodForm(
    shopItemFormSchema,
    original
      ? toItemFormValues(original, user.language)
      : createBlankItemValues(user.defaultCurrency),
  );
  const { field: photos } = useController({
    control: form.control,
    name: 'photos',
  });

  // An effect, so that LeaveGuard has unmounted before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveAndClose(output: ShopItemFormOutput) {
    Keyboard.dismiss();
    try {
      await saveItem(output);
      showToast(
        t(original ? 'seller.editor.saved' : 'seller.editor.published'),
      );
      setIsSaved(true);
    } catch (error) {
      if (!(error instanceof StockConflictError)) {
        throw error;
      }
      const message = t('seller.editor.stockConflict', {
        stock: error.currentStock,
      });
      form.setError('stock', { message }, { shouldFocus: true });
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useSubmit(
    form,
    saveAndClose,
  );

  return (
    <>
      <SheetPanel
        isFullHeight
        title={t(
          original ? 'seller.editor.editTitle' : 'seller.editor.newTitle',
        )}
        onClose={navigation.goBack}
        footer={
          <>
            <SaveStatus
              isSaving={isSubmitting}
              uploadIndex={uploadIndex}
              photoCount={photos.value.length}
              errorMessage={errorMessage}
            />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              flexGrow={1}
              isDisabled={isSubmitting}
              onPress={navigation.goBack}
            />
            <Button
              label={t(original ? 'common.save' : 'seller.editor.publish')}
              flexGrow={6}
              isDisabled={isAddingPhotos}
              isLoading={isSubmitting || isSaved}
              onPress={submitForm}
            />
          </>
        }>
        <ScrollContent>
          {/* An edit made during the save would be lost when it succeeds. */}
          <View style={[styles.fields, isSubmitting && styles.lockedFields]}>
            <PhotoField
              photos={photos.value}
              scope="shop"
              onChange={photos.onChange}
            />
            <OfferFields form={form} />
            <CategoryFields form={form} />
          </View>
        </ScrollContent>
      </SheetPanel>
      {!isSaved && (
        <LeaveGuard
          hasChanges={form.formState.isDirty}
          isSubmitting={isSubmitting}
        />
      )}
    </>
  );
}
