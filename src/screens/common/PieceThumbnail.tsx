import { StyleSheet, View } from 'react-native';
import { PiecePlaceholder } from '../../components/PieceImage/PiecePlaceholder';
import type { DisplayPiece, PhotoScope } from '../../types/piece';
import { CachedPhoto } from './CachedPhoto';

interface Props {
  piece: Pick<DisplayPiece, 'type' | 'denomination' | 'photos'>;
  scope?: PhotoScope;
  /** The side of the square, in points. */
  size: number;
}

export function PieceThumbnail({ piece, scope = 'own', size }: Props) {
  return (
    <View style={[styles.square, { height: size, width: size }]}>
      <CachedPhoto
        photo={piece.photos[0]}
        scope={scope}
        fallback={
          <PiecePlaceholder
            type={piece.type}
            denomination={piece.denomination}
            size={size}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
