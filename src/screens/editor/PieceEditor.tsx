import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SheetPanel } from '../../components/SheetPanel/SheetPanel';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { saveDraft } from '../../store/thunks/pieces';
import type { PieceDraft } from '../../types/draft';
import type { StackScreenProps } from '../../types/navigation';
import type { DisplayPhoto, PieceFields } from '../../types/piece';
import { type PieceFormOutput, pieceFormSchema } from '../../utils/pieceForm';
import { DiscardGuard } from '../common/DiscardGuard';
import { PhotoField, useIsAddingPhotos } from '../common/PhotoField/PhotoField';
import { AnalysisBanner } from './AnalysisBanner';
import { DetailFields } from './DetailFields';
import { EditorMenu } from './EditorMenu';
import { MainFields } from './MainFields';
import { useDraftStorage } from './useDraftStorage';
import { usePieceAnalysis } from './usePieceAnalysis';

interface Props {
  draft: PieceDraft;
  /** The draft holds unsaved changes from an earlier launch. */
  isRestored: boolean;
  onAddAnother: (savedFields: PieceFields) => void;
}

export function PieceEditor({ draft, isRestored, onAddAnother }: Props) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<StackScreenProps<'PieceEditor'>['navigation']>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const { original } = draft;
  const form = useZodForm(pieceFormSchema, draft.values);
  const { field: photosField } = useController({
    control: form.control,
    name: 'photos',
  });
  const analysis = usePieceAnalysis(form, original);
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const hasChanges = (form.formState.isDirty || isRestored) && outcome === null;
  const isSaving = form.formState.isSubmitting || outcome !== null;
  const isAddingPhotos = useIsAddingPhotos();
  const closeDraft = useDraftStorage(form, draft);

  // An effect, so that DiscardGuard has seen `outcome` before the screen closes.
  useEffect(() => {
    if (outcome === 'saved') {
      navigation.goBack();
    } else if (outcome === 'deleted') {
      navigation.popTo('Tabs');
    }
  }, [navigation, outcome]);

  async function savePiece({ fields, photos }: PieceFormOutput) {
    await dispatch(saveDraft(draft, fields, photos));
    await closeDraft();
    showToast(t('editor.saved'));
    return fields;
  }

  const saveAndClose = useSubmit(form, output =>
    savePiece(output).then(() => setOutcome('saved'), showError),
  );
  const saveAndContinue = useSubmit(form, output =>
    savePiece(output).then(onAddAnother, showError),
  );

  function handlePhotosChange(photos: DisplayPhoto[]) {
    const isFirstPhoto = !original && photosField.value.length === 0;
    photosField.onChange(photos);
    if (isFirstPhoto) {
      analysis.readPhotos(1);
    }
  }

  return (
    <>
      <SheetPanel
        isFullHeight
        title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
        onClose={navigation.goBack}
        headerActions={
          <EditorMenu
            original={original}
            hasPhotos={photosField.value.length > 0}
            onRead={() => analysis.readPhotos(2)}
            onBatchUpload={() => navigation.replace('BatchUpload')}
            onDeleted={() => setOutcome('deleted')}
          />
        }
        footer={
          <>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              flexGrow={1}
              onPress={navigation.goBack}
            />
            <Button
              label={t('common.save')}
              flexGrow={6}
              isDisabled={isAddingPhotos}
              isLoading={isSaving}
              onPress={saveAndClose.submitForm}
            />
          </>
        }>
        <ScrollContent>
          <PhotoField
            photos={photosField.value}
            scope="own"
            onChange={handlePhotosChange}
          />
          <AnalysisBanner form={form} analysis={analysis} />
          <MainFields
            form={form}
            pieceId={original?.id}
            suggestedValues={analysis.suggestedValues}
          />
          <DetailFields form={form} />
          {!original && (
            <Button
              label={t('editor.saveAndAddAnother')}
              icon={CopyPlus}
              variant="plain"
              isDisabled={isSaving || isAddingPhotos}
              onPress={saveAndContinue.submitForm}
            />
          )}
        </ScrollContent>
      </SheetPanel>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}
