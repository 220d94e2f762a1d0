import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSharedAccess } from '../hooks/useSharedAccess';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { FocusedStatusBar } from '../screens/common/FocusedStatusBar';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharedWithMeScreen } from '../screens/sharing/SharedWithMeScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { useAppSelector } from '../store/hooks';
import type { StackScreenProps, TabParamList } from '../types/navigation';
import { TabBar } from './TabBar/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function Tabs({ navigation }: StackScreenProps<'Tabs'>) {
  useSharedAccess(navigation);

  const hasRestoredDraft = useAppSelector(
    state => state.collection.restoredDraft !== null,
  );
  useEffect(() => {
    if (hasRestoredDraft) {
      navigation.navigate('PieceEditor', { mode: 'resumeDraft' });
    }
  }, [hasRestoredDraft, navigation]);

  return (
    <>
      {/* Every tab starts with the gradient, which is light in both schemes. */}
      <FocusedStatusBar background="light" />
      <Tab.Navigator
        screenOptions={{ headerShown: false, title: 'Exergo' }}
        tabBar={renderTabBar}>
        <Tab.Screen name="Collection" component={CollectionScreen} />
        <Tab.Screen name="Shared" component={SharedWithMeScreen} />
        <Tab.Screen name="Shop" component={ShopScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
