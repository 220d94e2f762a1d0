import type { UseFormReturn } from 'react-hook-form';
import type { PieceFormValues } from '../../types/draft';
import type { PieceFormOutput } from '../../utils/pieceForm';

export type PieceForm = UseFormReturn<
  PieceFormValues,
  unknown,
  PieceFormOutput
>;
