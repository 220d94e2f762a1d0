import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar/Avatar';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { StatusBarCover } from '../../components/StatusBarCover/StatusBarCover';
import { Text } from '../../components/Text/Text';
import { useScrollTracking } from '../../hooks/useScrollTracking';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { TabScreenProps } from '../../types/navigation';
import { PreferencesSection } from './PreferencesSection';
import { ProfileTextSheet } from './ProfileTextSheet';
import { SignOutSheet } from './SignOutSheet';
import { useStyles } from './styles';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const syncStatus = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'displayName' | 'signOut' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const { scrollOffset, handleScroll } = useScrollTracking();
  return (
    <View style={styles.fill}>
      <Animated.ScrollView
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}>
        <GradientHeader>
          <View style={styles.row}>
            <Avatar name={user.displayName} size={56} />
            <View style={styles.fill}>
              <Text
                role="heading"
                variant="title"
                color="ink"
                numberOfLines={2}>
                {user.displayName}
              </Text>
              <Text variant="label" color="inkSecondary" numberOfLines={1}>
                {user.email}
              </Text>
            </View>
          </View>
        </GradientHeader>
        <View style={styles.sections}>
          {user.role === 'seller' && (
            <ListSection>
              <ListRow
                icon={Tag}
                iconBackground="accentTint"
                label={t('seller.title')}
                onPress={() => navigation.navigate('SellerConsole')}
              />
            </ListSection>
          )}
          <PreferencesSection />
          <ListSection title={t('settings.yourData')}>
            <ListRow
              icon={RefreshCw}
              iconBackground="cyanTint"
              label={t('sync.title')}
              value={t(`sync.statuses.${syncStatus}`)}
              onPress={() => navigation.navigate('Sync')}
            />
            <ListRow
              icon={Images}
              iconBackground="cyanTint"
              label={t('batch.title')}
              onPress={() => navigation.navigate('BatchUpload')}
            />
            <ListRow
              icon={FileUp}
              iconBackground="cyanTint"
              label={t('settings.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              icon={FileDown}
              iconBackground="cyanTint"
              label={t('settings.export')}
              onPress={() => navigation.navigate('Export')}
            />
          </ListSection>
          <ListSection title={t('settings.account')}>
            <ListRow
              icon={UserRound}
              label={t('settings.displayName.title')}
              value={user.displayName}
              onPress={() => setOpenSheet('displayName')}
            />
            <ListRow
              icon={KeyRound}
              label={t('auth.changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              icon={LogOut}
              label={t('settings.signOut')}
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              isDestructive
              icon={Trash}
              label={t('settings.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListSection>
        </View>
      </Animated.ScrollView>
      <StatusBarCover height={insets.top} scrollOffset={scrollOffset} />
      {openSheet === 'displayName' && (
        <ProfileTextSheet name="displayName" onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </View>
  );
}
