import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import Medal from 'lucide-react-native/icons/medal';
import { View } from 'react-native';
import type { PieceType } from '../../types/api';
import { getFaceValue } from '../../utils/pieceLabels';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const APPEARANCES = {
  coin: { icon: Coins, color: 'violet' },
  banknote: { icon: Banknote, color: 'positive' },
  medal: { icon: Medal, color: 'text' },
} as const;

interface Props {
  type: PieceType;
  denomination: string | null;
  /** The width in points. */
  size: number;
}

/** Stands in for a photo: a tinted disc or rectangle with the face value. */
export function PiecePlaceholder({ type, denomination, size }: Props) {
  const styles = useStyles();
  const { icon, color } = APPEARANCES[type];
  const faceValue = getFaceValue(denomination);
  const fontSize = size / Math.max(3.2, 0.85 * (faceValue?.length ?? 0));
  return (
    <View
      aria-hidden
      style={[
        styles.placeholder,
        styles[type],
        { borderWidth: size / 20, width: size },
      ]}>
      {faceValue ? (
        <Text
          weight="bold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}>
          {faceValue}
        </Text>
      ) : (
        <Icon icon={icon} size={size / 3} color={color} />
      )}
    </View>
  );
}
