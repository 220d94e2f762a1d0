import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { BatchUploadScreen } from '../screens/batch/BatchUploadScreen';
import { PieceDetailScreen } from '../screens/collection/PieceDetailScreen';
import { PieceEditorScreen } from '../screens/editor/PieceEditorScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { SellerConsoleScreen } from '../screens/seller/SellerConsoleScreen';
import { ShopItemEditorScreen } from '../screens/seller/ShopItemEditorScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SyncScreen } from '../screens/settings/SyncScreen';
import { ShareImageScreen } from '../screens/shareImage/ShareImageScreen';
import { ShareCollectionScreen } from '../screens/sharing/ShareCollectionScreen';
import { SharedCollectionScreen } from '../screens/sharing/SharedCollectionScreen';
import { SharedPieceScreen } from '../screens/sharing/SharedPieceScreen';
import { CartScreen } from '../screens/shop/CartScreen';
import { CheckoutScreen } from '../screens/shop/CheckoutScreen';
import { OrderConfirmationScreen } from '../screens/shop/OrderConfirmationScreen';
import { OrderDetailScreen } from '../screens/shop/OrderDetailScreen';
import { OrdersScreen } from '../screens/shop/OrdersScreen';
import { ShopItemScreen } from '../screens/shop/ShopItemScreen';
import { ExportScreen } from '../screens/spreadsheets/ExportScreen';
import { ImportMappingScreen } from '../screens/spreadsheets/ImportMappingScreen';
import { ImportReportScreen } from '../screens/spreadsheets/ImportReportScreen';
import { ImportScreen } from '../screens/spreadsheets/ImportScreen';
import { renderScreenLayout, SCREEN_OPTIONS, Stack } from './Stack';
import { Tabs } from './Tabs';

/** An editor draws its own backdrop and panel over the previous screen. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  presentation: 'transparentModal',
};

/** The only screen that rotates. Android needs `all` when auto-rotate is off. */
const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  orientation: Platform.OS === 'android' ? 'all' : 'default',
};

export function SignedInStack() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="PieceDetail" component={PieceDetailScreen} />
      <Stack.Screen name="BatchUpload" component={BatchUploadScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="ShareImage" component={ShareImageScreen} />
      <Stack.Screen name="ShareCollection" component={ShareCollectionScreen} />
      <Stack.Screen
        name="SharedCollection"
        component={SharedCollectionScreen}
      />
      <Stack.Screen name="SharedPiece" component={SharedPieceScreen} />
      <Stack.Screen name="ShopItem" component={ShopItemScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen
        name="OrderConfirmation"
        component={OrderConfirmationScreen}
      />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="SellerConsole" component={SellerConsoleScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportMapping" component={ImportMappingScreen} />
      <Stack.Screen name="ImportReport" component={ImportReportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="PieceEditor"
        component={PieceEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen
        name="ShopItemEditor"
        component={ShopItemEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={VIEWER_OPTIONS}
      />
    </Stack.Navigator>
  );
}
