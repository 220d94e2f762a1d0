import type { LocalPiece } from '../../types/piece';

/** Money is shown for one currency at a time; currencies are never added. */
export interface MoneyCardProps {
  pieces: LocalPiece[];
  currency: string;
}
