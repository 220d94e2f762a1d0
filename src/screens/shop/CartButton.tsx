import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { useAppSelector } from '../../store/hooks';
import { selectUnitCount } from '../../store/slices/cartSlice';

export function CartButton({ variant }: { variant: 'gradient' | 'stage' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnitCount);
  return (
    <IconButton
      icon={ShoppingBag}
      label={
        count > 0 ? t('shop.cart.withCount', { count }) : t('shop.cart.title')
      }
      variant={variant}
      badgeCount={count}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
}
