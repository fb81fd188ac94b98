import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { SheetHost } from "@/components/ui"
import { useInterruptedPick } from "@/hooks/use-interrupted-pick"
import { AddLinkItemsScreen } from "@/screens/add-link-items-screen"
import { BrandingScreen } from "@/screens/branding-screen"
import { CameraScreen } from "@/screens/camera-screen"
import { CompanyScreen } from "@/screens/company-screen"
import { CompareScreen } from "@/screens/compare-screen"
import { CopyToAccountScreen } from "@/screens/copy-to-account-screen"
import { DeleteAccountScreen } from "@/screens/delete-account-screen"
import { EditProjectScreen } from "@/screens/edit-project-screen"
import { ItemEditorScreen } from "@/screens/item-editor-screen"
import { ItemScreen } from "@/screens/item-screen"
import { LinksScreen } from "@/screens/links-screen"
import { MarkupScreen } from "@/screens/markup-screen"
import { MembersScreen } from "@/screens/members-screen"
import { NewProjectScreen } from "@/screens/new-project-screen"
import { PaywallScreen } from "@/screens/paywall-screen"
import { PhotoViewerScreen } from "@/screens/photo-viewer-screen"
import { ProjectScreen } from "@/screens/project-screen"
import { ProjectsScreen } from "@/screens/projects-screen"
import { ReviewScreen } from "@/screens/review-screen"
import { SendLinkScreen } from "@/screens/send-link-screen"
import { SettingsScreen } from "@/screens/settings-screen"
import { ShareLinkScreen } from "@/screens/share-link-screen"
import { SignInScreen } from "@/screens/sign-in-screen"
import { SyncScreen } from "@/screens/sync-screen"
import type { Routes } from "./routes"

const Stack = createNativeStackNavigator<Routes>()

// A swipe there turns a photo or draws on it, so it must not also go back.
const OVER_A_PHOTO = { animation: "fade", gestureEnabled: false } as const

/** No screen is presented as a native modal, which would cover the notices and the dialog. */
export function ScreenStack() {
  useInterruptedPick()
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
    >
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="NewProject" component={NewProjectScreen} />
      <Stack.Screen name="EditProject" component={EditProjectScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={OVER_A_PHOTO} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Company" component={CompanyScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Branding" component={BrandingScreen} />
      {/* The PDF libraries are slow to load, so they wait until they are needed. */}
      <Stack.Screen
        name="Report"
        getComponent={() => require("@/screens/report-screen").ReportScreen}
      />
      <Stack.Screen
        name="ReportPreview"
        getComponent={() => require("@/screens/report-preview-screen").ReportPreviewScreen}
      />
      <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: "fade" }} />
      <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="Markup" component={MarkupScreen} options={OVER_A_PHOTO} />
      <Stack.Screen name="SendLink" component={SendLinkScreen} />
      <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
      <Stack.Screen name="Links" component={LinksScreen} />
      <Stack.Screen name="AddLinkItems" component={AddLinkItemsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} options={OVER_A_PHOTO} />
      <Stack.Screen name="CopyToAccount" component={CopyToAccountScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Navigator>
  )
}
