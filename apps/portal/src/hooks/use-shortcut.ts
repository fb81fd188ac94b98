import { useHotkeys } from "react-hotkeys-hook"

/** It rests while the user types or a dialog or menu is open, and a held key counts once. */
export function useShortcut(keys: string, action: (() => void) | undefined): void {
  useHotkeys(keys, () => action?.(), {
    enabled: Boolean(action),
    useKey: true,
    preventDefault: true,
    ignoreEventWhen: (event) =>
      event.repeat ||
      event.defaultPrevented ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      document.querySelector("dialog[open], [role=menu]") !== null,
  })
}
