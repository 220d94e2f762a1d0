import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/Gradient/Gradient';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { TabParamList } from '../../types/navigation';
import { useStyles } from './styles';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab(name: keyof TabParamList, icon: LucideIcon) {
    const route = state.routes.find(candidate => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'text' : 'textSecondary';
    const selectTab = () => {
      navigation.emit({
        type: 'tabPress',
        target: route?.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    };
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <Icon icon={icon} size={24} color={color} />
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={1.15}
          numberOfLines={1}>
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {renderTab('Collection', Coins)}
      {renderTab('Shared', Users)}
      <Touchable
        aria-label={t('editor.newTitle')}
        onPress={() => navigation.navigate('PieceEditor', { mode: 'create' })}
        style={styles.addButton}>
        <Gradient />
        <View>
          <Icon icon={Plus} size={28} color="ink" />
        </View>
      </Touchable>
      {renderTab('Shop', Store)}
      {renderTab('Settings', Settings)}
    </View>
  );
}
