import { TriangleAlert } from "lucide-react-native"
import { Component, type PropsWithChildren } from "react"
import { View } from "react-native"
import { EmptyState } from "./empty-state"

/** Catches a screen that fails to draw, and offers to start again from the project list. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false }

  static getDerivedStateFromError() {
    return { failed: true }
  }

  override render() {
    if (!this.state.failed) return this.props.children
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          action={{ label: "Start again", onPress: () => this.setState({ failed: false }) }}
        />
      </View>
    )
  }
}
