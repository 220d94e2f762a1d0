import { useMutation } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../components/Button/Button';
import { useShowError } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import type { LocalFile } from '../../services/types';

interface Props {
  label: string;
  flexGrow?: number;
  onPick: (file: LocalFile) => void;
}

export function ChooseFileButton({ label, flexGrow, onPick }: Props) {
  const { documentPicker } = useServices();
  const showError = useShowError();
  const picker = useMutation({
    mutationFn: () => documentPicker.pickSpreadsheet(),
    onSuccess: file => file && onPick(file),
    onError: showError,
  });
  return (
    <Button
      label={label}
      icon={FolderOpen}
      flexGrow={flexGrow}
      isLoading={picker.isPending}
      onPress={picker.mutate}
    />
  );
}
