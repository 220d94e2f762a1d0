import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalFile } from '../services/types';
import type { DisplayPhoto, PhotoScope } from './piece';

export type TabParamList = {
  /** `countryKey` filters the grid; see getCountryKey. */
  Collection: { countryKey: string } | undefined;
  /** `hasLostAccess` explains why a shared collection has just closed. */
  Shared: { hasLostAccess: boolean } | undefined;
  Shop: undefined;
  Settings: undefined;
};

export type PieceEditorParams =
  | { mode: 'create' | 'resumeDraft' }
  | { mode: 'edit' | 'duplicate'; pieceId: string }
  | { mode: 'keepRejection'; rejectionId: string };

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PieceDetail: { pieceId: string };
  PieceEditor: PieceEditorParams;
  BatchUpload: undefined;
  Insights: undefined;
  PhotoViewer: {
    photos: DisplayPhoto[];
    initialIndex: number;
    scope: PhotoScope;
  };
  ShareImage: {
    mode: 'card' | 'watermark';
    pieceId: string;
    photoIndex: number;
  };
  ShareCollection: undefined;
  SharedCollection: { ownerId: string };
  SharedPiece: { ownerId: string; pieceId: string };
  ShopItem: { itemId: string };
  Cart: undefined;
  Checkout: undefined;
  OrderConfirmation: { orderIds: string[]; hasEarlierContact: boolean };
  Orders: undefined;
  OrderDetail: { orderId: string };
  SellerConsole: undefined;
  ShopItemEditor: { itemId?: string };
  Sync: undefined;
  Import: undefined;
  ImportMapping: { file: LocalFile };
  ImportReport: { importId: string };
  Export: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
