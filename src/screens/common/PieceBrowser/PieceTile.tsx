import { memo } from 'react';
import { View } from 'react-native';
import { PieceCard } from '../../../components/PieceCard/PieceCard';
import type { DisplayPiece, PhotoScope } from '../../../types/piece';
import { PieceThumbnail } from '../PieceThumbnail';
import { useStyles } from './styles';

interface Props {
  piece: DisplayPiece;
  scope: PhotoScope;
  imageSize: number;
  onPress: (piece: DisplayPiece) => void;
}

export const PieceTile = memo(({ piece, scope, imageSize, onPress }: Props) => {
  const styles = useStyles();
  return (
    <View testID="piece-tile" style={styles.cell}>
      <PieceCard
        piece={piece}
        image={<PieceThumbnail piece={piece} scope={scope} size={imageSize} />}
        onPress={() => onPress(piece)}
      />
    </View>
  );
});
