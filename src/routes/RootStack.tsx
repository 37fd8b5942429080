import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AlertScreen} from 'src/components/screens/Alert';
import {AlertRuleEditScreen} from 'src/components/screens/AlertRuleEdit';
import {AlertRulesScreen} from 'src/components/screens/AlertRules';
import {AssetDetailScreen} from 'src/components/screens/AssetDetail';
import {AssetEditScreen} from 'src/components/screens/AssetEdit';
import {ChannelMappingScreen} from 'src/components/screens/ChannelMapping';
import {ChannelsScreen} from 'src/components/screens/Channels';
import {DataSourcesScreen} from 'src/components/screens/DataSources';
import {DeleteReadingsScreen} from 'src/components/screens/DeleteReadings';
import {EmailCodeScreen} from 'src/components/screens/EmailCode';
import {ExportReadingsScreen} from 'src/components/screens/ExportReadings';
import {ImportFileScreen} from 'src/components/screens/ImportFile';
import {ImportReviewScreen} from 'src/components/screens/ImportReview';
import {ImportStatusScreen} from 'src/components/screens/ImportStatus';
import {InviteMemberScreen} from 'src/components/screens/InviteMember';
import {LogEntryEditScreen} from 'src/components/screens/LogEntryEdit';
import {MediaViewerScreen} from 'src/components/screens/MediaViewer';
import {MembersScreen} from 'src/components/screens/Members';
import {MeterReadingScreen} from 'src/components/screens/MeterReading';
import {MonthlyReportScreen} from 'src/components/screens/MonthlyReport';
import {NoteEditScreen} from 'src/components/screens/NoteEdit';
import {NotificationPreferencesScreen} from 'src/components/screens/NotificationPreferences';
import {PasswordScreen} from 'src/components/screens/Password';
import {PublicPagePreviewScreen} from 'src/components/screens/PublicPagePreview';
import {PublicPageSettingsScreen} from 'src/components/screens/PublicPageSettings';
import {ReportScreen} from 'src/components/screens/Report';
import {ReportCreateScreen} from 'src/components/screens/ReportCreate';
import {SiteScreen} from 'src/components/screens/Site';
import {SiteAlertsScreen} from 'src/components/screens/SiteAlerts';
import {SiteEditScreen} from 'src/components/screens/SiteEdit';
import {SiteNotebooksScreen} from 'src/components/screens/SiteNotebooks';
import {SiteQrCodeScreen} from 'src/components/screens/SiteQrCode';
import {SiteVisitsScreen} from 'src/components/screens/SiteVisits';
import {TourScreen} from 'src/components/screens/Tour';
import {UnsentWorkScreen} from 'src/components/screens/UnsentWork';
import {VisitScreen} from 'src/components/screens/Visit';
import {VisitStartScreen} from 'src/components/screens/VisitStart';
import {VisitSummaryScreen} from 'src/components/screens/VisitSummary';
import {useFieldDataPrefetch} from 'src/hooks/useFieldDataPrefetch';

import {MainTabs} from './MainTabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back by default, which conflicts with dragging on a chart or a photo. */
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

/** The screens of the open organisation. Each draws its own header. */
export function RootStack(): ReactElement {
  useFieldDataPrefetch();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="Site" component={SiteScreen} />
      <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
      <Stack.Screen name="SiteEdit" component={SiteEditScreen} />
      <Stack.Screen name="AssetEdit" component={AssetEditScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="Channels" component={ChannelsScreen} />
      <Stack.Screen name="ChannelMapping" component={ChannelMappingScreen} />
      <Stack.Screen name="MeterReading" component={MeterReadingScreen} />
      <Stack.Screen name="Alert" component={AlertScreen} getId={({params}) => params.alertId} />
      <Stack.Screen name="SiteAlerts" component={SiteAlertsScreen} />
      <Stack.Screen name="AlertRules" component={AlertRulesScreen} />
      <Stack.Screen name="AlertRuleEdit" component={AlertRuleEditScreen} />
      <Stack.Screen name="NotificationPreferences" component={NotificationPreferencesScreen} />
      <Stack.Screen name="ImportFile" component={ImportFileScreen} />
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      <Stack.Screen name="ImportStatus" component={ImportStatusScreen} />
      <Stack.Screen name="ExportReadings" component={ExportReadingsScreen} />
      <Stack.Screen name="DeleteReadings" component={DeleteReadingsScreen} />
      <Stack.Screen name="SiteVisits" component={SiteVisitsScreen} />
      <Stack.Screen name="PublicPageSettings" component={PublicPageSettingsScreen} />
      <Stack.Screen name="PublicPagePreview" component={PublicPagePreviewScreen} />
      <Stack.Screen name="SiteQrCode" component={SiteQrCodeScreen} />
      <Stack.Screen name="VisitStart" component={VisitStartScreen} />
      <Stack.Screen name="Visit" component={VisitScreen} getId={({params}) => params.visitId} />
      <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} getId={({params}) => params.visitId} />
      <Stack.Screen name="LogEntryEdit" component={LogEntryEditScreen} />
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
      <Stack.Screen name="SiteNotebooks" component={SiteNotebooksScreen} />
      <Stack.Screen name="NoteEdit" component={NoteEditScreen} />
      <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
      <Stack.Screen name="Report" component={ReportScreen} getId={({params}) => params.reportId} />
      <Stack.Screen name="ReportCreate" component={ReportCreateScreen} />
      <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Tour" component={TourScreen} options={{gestureEnabled: false}} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  );
}
