import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { type Ref, use, useImperativeHandle, useRef } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { useResolveClassNames, withUniwind } from "uniwind"
import { cn } from "@/lib/cn"
import { InSheetContext } from "./sheet"

const SheetInput = withUniwind(BottomSheetTextInput)

export type InputHandle = Pick<TextInput, "focus">

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<InputHandle>
}

/** Bare typed text. In a sheet it is the sheet's own input, which lifts it above the keyboard. */
export function Input({ ref, className, ...props }: InputProps) {
  const Control = use(InSheetContext) ? SheetInput : TextInput
  const control = useRef<InputHandle | null | undefined>(null)
  useImperativeHandle(ref, () => ({ focus: () => control.current?.focus() }), [])

  const placeholder = useResolveClassNames("text-muted-foreground")
  return (
    <Control
      ref={(input: InputHandle | null | undefined) => {
        control.current = input
      }}
      // `text-base` also sets a line height, which pushes a single line off centre on iOS.
      className={cn("min-h-12 text-[16px] text-foreground", className)}
      placeholderTextColor={placeholder.color}
      maxFontSizeMultiplier={2}
      {...props}
    />
  )
}
