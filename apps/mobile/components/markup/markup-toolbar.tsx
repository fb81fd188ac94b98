import { MARK_COLORS, type MarkColor } from "@fixvouch/domain"
import { View } from "react-native"
import { Icon, IconButton, Text, Touchable } from "@/components/ui"
import { Circle, type LucideIcon, MoveUpRight, Signature, Type, Undo2 } from "@/components/ui/icons"
import { cn } from "@/lib/cn"
import { INKS, type Tool } from "@/lib/marks"

export const TOOLS: { tool: Tool; label: string; hint: string; icon: LucideIcon }[] = [
  { tool: "arrow", label: "Arrow", hint: "Drag towards the defect", icon: MoveUpRight },
  { tool: "circle", label: "Circle", hint: "Drag across the defect", icon: Circle },
  { tool: "freehand", label: "Freehand", hint: "Draw with your finger", icon: Signature },
  { tool: "text", label: "Text", hint: "Tap where the label goes", icon: Type },
]

interface MarkupToolbarProps {
  tool: Tool
  onTool: (tool: Tool) => void
  color: MarkColor
  onColor: (color: MarkColor) => void
  canUndo: boolean
  onUndo: () => void
}

export function MarkupToolbar({
  tool,
  onTool,
  color,
  onColor,
  canUndo,
  onUndo,
}: MarkupToolbarProps) {
  return (
    <>
      <View className="flex-row items-center justify-between">
        <View role="radiogroup" aria-label="Colour" className="flex-row gap-1">
          {MARK_COLORS.map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              aria-label={INKS[choice].name}
              aria-checked={choice === color}
              className={cn(
                "size-12 rounded-full border-2 p-1.5",
                choice === color ? "border-foreground" : "border-transparent",
              )}
              onPress={() => onColor(choice)}
            >
              <View
                className="flex-1 rounded-full"
                style={{ backgroundColor: INKS[choice].fill }}
              />
            </Touchable>
          ))}
        </View>
        <IconButton
          icon={Undo2}
          label="Undo"
          variant="secondary"
          disabled={!canUndo}
          onPress={() => onUndo()}
        />
      </View>
      <View role="radiogroup" aria-label="Tool" className="flex-row gap-2">
        {TOOLS.map((choice) => {
          const chosen = choice.tool === tool
          const ink = chosen ? "text-primary-foreground" : "text-foreground"
          return (
            <Touchable
              key={choice.tool}
              role="radio"
              aria-checked={chosen}
              className={cn(
                "min-h-14 flex-1 items-center justify-center gap-0.5 rounded-lg",
                chosen ? "bg-primary" : "bg-muted",
              )}
              onPress={() => onTool(choice.tool)}
            >
              <Icon as={choice.icon} className={ink} />
              <Text maxFontSizeMultiplier={1.3} className={cn("text-xs font-medium", ink)}>
                {choice.label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </>
  )
}
