import { View } from 'react-native';
import {
  ShopItemPlaceholder,
  type ShopItemPlaceholderProps,
} from '../../components/ShopItemPlaceholder/ShopItemPlaceholder';
import type { DisplayPhoto } from '../../types/piece';
import { CachedPhoto } from '../common/CachedPhoto';
import { useStyles } from './styles';

const THUMBNAIL_SIZE = 52;

interface Props extends ShopItemPlaceholderProps {
  photo: DisplayPhoto | null | undefined;
}

/** An item's photo, or its placeholder, fitted into a square of `size`. */
export function ShopItemPhoto({ photo, item, size }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.photo, { height: size, width: size }]}>
      <CachedPhoto
        photo={photo ?? undefined}
        scope="shop"
        fallback={<ShopItemPlaceholder item={item} size={size} />}
      />
    </View>
  );
}

/** The small framed photo at the start of a row. */
export function ShopItemThumbnail(props: Omit<Props, 'size'>) {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <ShopItemPhoto {...props} size={THUMBNAIL_SIZE} />
    </View>
  );
}
