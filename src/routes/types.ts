import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {DateRange} from 'domain/energy/periods';
import type {NoteSection} from 'domain/notebooks/types';

export interface EmailCodeParams {
  /** A code has just been sent to this address. */
  email: string;
  purpose: 'signIn' | 'setPassword';
}

/** Without an asset, the screen offers those of the site. */
export interface HistoryParams {
  siteId: string;
  assetId?: string;
}

export type SignedOutStackParamList = {
  SignIn: undefined;
  EmailCode: EmailCodeParams;
};

export type MainTabParamList = {
  Portfolio: undefined;
  Alerts: undefined;
  Visits: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type AssetTabParamList = {
  Live: undefined;
  Condition: undefined;
  Notebook: undefined;
  History: undefined;
  AssetAlerts: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  Site: {siteId: string};
  AssetDetail: {siteId: string; assetId: string; screen?: keyof AssetTabParamList};
  SiteEdit: {siteId?: string} | undefined;
  AssetEdit: {siteId: string; assetId?: string; parentId?: string};
  DataSources: {siteId: string};
  Channels: {siteId: string};
  ChannelMapping: {siteId: string; channelId: string};
  MeterReading: {siteId: string; assetId: string; isReplacement?: boolean};
  Alert: {alertId: string};
  SiteAlerts: {siteId: string};
  AlertRules: {assetId: string};
  AlertRuleEdit: {assetId: string; ruleId?: string};
  NotificationPreferences: undefined;
  ImportFile: HistoryParams;
  ImportReview: {siteId: string; assetId: string; importId: string; fileName: string};
  ImportStatus: {siteId: string; importId: string};
  ExportReadings: HistoryParams;
  DeleteReadings: HistoryParams & {dates?: DateRange};
  SiteVisits: {siteId: string};
  PublicPageSettings: {siteId: string};
  PublicPagePreview: {slug: string};
  SiteQrCode: {siteId: string};
  VisitStart: {siteId: string; alertId?: string};
  Visit: {visitId: string};
  VisitSummary: {visitId: string};
  LogEntryEdit: {visitId: string};
  MediaViewer: {visitId: string; mediaId: string};
  SiteNotebooks: {siteId: string};
  NoteEdit: {siteId: string; assetId: string; section: NoteSection; noteId?: string};
  UnsentWork: undefined;
  Report: {reportId: string};
  ReportCreate: {siteId?: string};
  MonthlyReport: {siteId: string};
  Members: undefined;
  InviteMember: undefined;
  Password: undefined;
  Tour: undefined;
  EmailCode: EmailCodeParams;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
