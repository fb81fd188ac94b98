import { countOf } from "@fixvouch/domain"
import { DrawerActions } from "@react-navigation/native"
import { FlatList, View } from "react-native"
import { NoProjects } from "@/components/project/no-projects"
import { ProjectRow } from "@/components/project/project-row"
import { SyncIndicator } from "@/components/sync/sync-indicator"
import {
  IconButton,
  MainAction,
  MainActionSpacer,
  PillTabs,
  Screen,
  Separator,
  Text,
} from "@/components/ui"
import { Menu, Plus } from "@/components/ui/icons"
import { usePlan } from "@/hooks/use-plan"
import { useProjectHomes } from "@/hooks/use-project-homes"
import { useProjectTab } from "@/hooks/use-project-tab"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { PROJECT_TABS } from "@/lib/project-tabs"
import type { ScreenProps } from "@/navigation/routes"
import type { Owner } from "@/store/owner"

export function ProjectsScreen({ navigation }: ScreenProps<"Projects">) {
  const { tab, setTab, summaries } = useProjectTab()
  const synced = tab === "user" || tab === "company"
  const refresh = usePullToRefresh(synced)
  const plan = usePlan()
  const homes = useProjectHomes().filter(({ ownerType }) => ownerType === tab)
  const home = homes.find(plan.hasProjectRoom) ?? homes[0]

  function startProject({ ownerType, ownerId }: Owner) {
    const owner = { ownerType, ownerId }
    if (plan.hasProjectRoom(owner)) navigation.navigate("NewProject", { owner })
    else plan.showPaywall("projects", owner, { type: "NewProject", payload: { owner } })
  }
  const create = home && (() => startProject(home))

  return (
    <Screen
      title="Projects"
      leading={
        <IconButton
          icon={Menu}
          label="Open menu"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
    >
      <View className="px-4">
        <PillTabs options={PROJECT_TABS} value={tab} onChange={setTab} />
        <View className="min-h-12 flex-row flex-wrap items-center justify-between">
          <Text variant="muted">
            {summaries.length > 0 && countOf(summaries.length, "project")}
          </Text>
          {(synced || summaries.length > 0) && <SyncIndicator synced={synced} />}
        </View>
      </View>
      <FlatList
        key={tab}
        data={summaries}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => (
          <ProjectRow
            summary={item}
            onPress={() => navigation.navigate("Project", { projectId: item.project.id })}
          />
        )}
        contentContainerClassName="grow"
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<NoProjects tab={tab} onCreate={create} onRetry={refresh.onRefresh} />}
        ListFooterComponent={MainActionSpacer}
        {...refresh}
      />
      {create && <MainAction icon={Plus} label="New project" onPress={create} />}
    </Screen>
  )
}
