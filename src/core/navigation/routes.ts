import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';

export type DriverTabParams = {
  Home: undefined;
  Cases: undefined;
  Advice: undefined;
  Account: undefined;
};

export type RepairerTabParams = {
  Inbox: undefined;
  Jobs: undefined;
  Threads: undefined;
  Dashboard: undefined;
  Shop: undefined;
};

export type CuratorTabParams = {
  ApprovalQueue: undefined;
  Articles: undefined;
  Account: undefined;
};

type EstimateParams = {
  Reason: undefined;
  Damages: undefined;
  Analysis: undefined;
  Location: { requestId: string };
  Results: { requestId: string };
  RepairerDetail: {
    repairerId: string;
    /** Absent when the screen is opened from an offer. */
    estimate?: { requestId: string; quote: Schemas['Quote'] };
  };
  ClaimComparison: { repairCents: number; isGlassOnly: boolean };
  Reviews: { repairerId: string };
};

type CaseParams = {
  CaseDetail: {
    requestId: string;
    /** What the driver has just done, which the screen confirms. */
    confirmation?: 'sent' | 'booked' | 'moved';
  };
  /** Books an accepted case, or moves the booking of a booked one. */
  SlotPicker: { requestId: string };
  AccountGate: { requestId: string; slotStart: string };
  Thread: { submissionId: string; title: string; isOpen: boolean };
};

type AccountParams = {
  SignIn: undefined;
  SignUp: { role: 'driver' | 'repairer' };
  PasswordReset: { email: string };
  Profile: undefined;
  PasswordChange: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicle?: Schemas['Vehicle'] };
  AccountDeletion: undefined;
  Information: { topic: 'ranking' | 'privacy' | 'credits' };
};

type ShopParams = {
  ShopCase: { submissionId: string };
  Acceptance: { submissionId: string };
  Decline: { submissionId: string };
  PriceChange: { submissionId: string };
  Completion: { submissionId: string };
  RepairerAccount: undefined;
  /** With `section`, it edits that section only. */
  ShopProfile: { section: 'rates' } | undefined;
  Calendar: undefined;
  WeeklyTemplate: undefined;
  Offers: undefined;
  /** Without `offer`, it creates one. */
  OfferEditor: { offer?: Schemas['Offer'] };
};

type AdviceParams = {
  Article: { articleId: string };
  Weather: undefined;
};

type CurationParams = {
  CuratedShop: { repairerId: string };
  /** Without `article`, it creates one. */
  ArticleEditor: { article?: Schemas['Article'] };
};

export type RootStackParams = EstimateParams &
  CaseParams &
  AccountParams &
  AdviceParams &
  CurationParams &
  ShopParams & {
    CuratorTabs: NavigatorScreenParams<CuratorTabParams> | undefined;
    DriverTabs: NavigatorScreenParams<DriverTabParams> | undefined;
    RepairerTabs: NavigatorScreenParams<RepairerTabParams> | undefined;
  };

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
