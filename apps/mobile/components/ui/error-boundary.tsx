import { Component, type PropsWithChildren } from "react"
import { View } from "react-native"
import { messageOf } from "@/lib/notify"
import { EmptyState } from "./empty-state"
import { TriangleAlert } from "./icons"
import { Text } from "./text"

interface State {
  reason: string | null
}

/** Catches a start or a screen that fails, and offers to start again from the project list. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { reason: null }

  static getDerivedStateFromError(error: unknown): State {
    return { reason: messageOf(error) }
  }

  override render() {
    if (this.state.reason === null) return this.props.children
    return (
      <View className="flex-1 bg-background py-16">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          action={{ label: "Start again", onPress: () => this.setState({ reason: null }) }}
        />
        <Text variant="muted" selectable numberOfLines={4} className="px-8 text-center">
          {this.state.reason}
        </Text>
      </View>
    )
  }
}
