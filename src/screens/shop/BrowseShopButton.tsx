import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';

export function BrowseShopButton({ flexGrow }: { flexGrow?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('shop.browse')}
      flexGrow={flexGrow}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Shop' }, { pop: true })
      }
    />
  );
}
