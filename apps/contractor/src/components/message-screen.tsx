import mark from "@fixvouch/theme/mark.svg"
import type { LucideIcon } from "lucide-preact"
import type { ComponentChildren } from "preact"

interface MessageScreenProps {
  icon: LucideIcon
  title: string
  children: ComponentChildren
}

export function MessageScreen({ icon: Icon, title, children }: MessageScreenProps) {
  return (
    <>
      <Brand />
      <main class="message">
        <Icon />
        <h1>{title}</h1>
        {children}
      </main>
    </>
  )
}

export function Brand() {
  return (
    <header class="brand">
      <img src={mark} alt="" width={28} height={28} />
      FixVouch
    </header>
  )
}
