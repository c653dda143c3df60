import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Scan } from '../store/scanQueue.store';
import type { CostCentre } from '../types/checkout';
import type { ApprovalRule, PoliciesSection, Policy } from '../types/governance';
import type { Role } from '../types/member';

/** A link that a mail client cut short has no parameters. */
type LinkParams = { token?: string } | undefined;

export type AccountsParamList = {
  CreateAccount: undefined;
  ForgotPassword: { email?: string } | undefined;
  VerifyEmail: LinkParams;
  AcceptInvite: LinkParams;
  ResetPassword: LinkParams;
  Account: undefined;
  Team: undefined;
  TeamMember: { memberId: string };
  InviteMember: { role: Role } | undefined;
  BusinessProfile: undefined;
  NotificationSettings: undefined;
};

export type CatalogParamList = {
  Categories: undefined;
  Search:
    | { query?: string; categoryId?: string; categoryName?: string; preferredOnly?: boolean; startVoice?: boolean }
    | undefined;
  ProductDetail: { productId: string };
  Offers: { regionCode: string };
};

export type CheckoutParamList = {
  Cart: undefined;
  Checkout: undefined;
  Confirmation: { orderId: string };
  Addresses: undefined;
  AddressForm: { addressId?: string; isForCart?: boolean } | undefined;
};

export type DiscoveryParamList = {
  Scan: undefined;
  Assistant: undefined;
};

export type FinanceParamList = {
  Dashboard: undefined;
  Settings: undefined;
  Payments: undefined;
  Exemptions: undefined;
  ExemptionForm: { regionCode?: string } | undefined;
  Credentials: undefined;
  CredentialForm: { type?: string } | undefined;
  Accounting: undefined;
  AccountingForm: undefined;
  Membership: undefined;
};

export type GovernanceParamList = {
  Approvals: undefined;
  ApprovalDetail: { orderId: string };
  Policies: { section: PoliciesSection } | undefined;
  PolicyForm: { policy: Policy } | undefined;
  ApprovalRuleForm: { rule: ApprovalRule } | undefined;
  CostCentreForm: { costCentre: CostCentre } | undefined;
};

export type ListsParamList = {
  Lists: undefined;
  ListDetail: { listId: string };
  Reviews: { productId: string };
  ReviewEditor: { productId: string };
};

export type OrdersParamList = {
  OrderDetail: { orderId: string };
  /** `orderId` narrows a product code to that order's packages, and `scan` is looked up at once. */
  Receive: { orderId?: string; scan?: Scan } | undefined;
  FilteredOrders: {
    title: string;
    status?: string;
    from?: string;
    to?: string;
    categoryId?: string;
    buyerId?: string;
    costCentreId?: string;
  };
};

export type TabParamList = {
  HomeTab: undefined;
  OrdersTab: undefined;
  MenuTab: undefined;
};

export type AppParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountsParamList &
  CatalogParamList &
  CheckoutParamList &
  DiscoveryParamList &
  FinanceParamList &
  GovernanceParamList &
  ListsParamList &
  OrdersParamList;

export type AppScreenProps<RouteName extends keyof AppParamList> = NativeStackScreenProps<AppParamList, RouteName>;
