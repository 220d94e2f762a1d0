import BookOpen from 'lucide-react-native/icons/book-open';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import type { ShopItem } from '../../types/api';
import { Icon } from '../Icon/Icon';
import { PiecePlaceholder } from '../PieceImage/PiecePlaceholder';
import { useStyles } from './styles';

export interface ShopItemPlaceholderProps {
  /** Absent for an order's line, whose category is unknown. */
  item?: Pick<ShopItem, 'category' | 'denomination'>;
  /** The width in points. */
  size: number;
}

/** Stands in for the photo of a shop item. */
export function ShopItemPlaceholder({ item, size }: ShopItemPlaceholderProps) {
  const styles = useStyles();
  if (item?.category === 'coin' || item?.category === 'banknote') {
    return (
      <PiecePlaceholder
        type={item.category}
        denomination={item.denomination}
        size={size}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.tile, { height: size, width: size }]}>
      <Icon
        icon={item?.category === 'publication' ? BookOpen : Package}
        size={size / 2.5}
      />
    </View>
  );
}
