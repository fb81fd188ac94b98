import * as Haptics from "expo-haptics"

export const haptics = {
  select: () => void Haptics.selectionAsync(),
  capture: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
}
