import { PermissionStatus, useCameraPermissions } from "expo-camera"
import { useEffect } from "react"
import { AppState } from "react-native"

/** Asks once if the system still allows that, and looks again when she is back from Settings. */
export function useCameraAccess(): "asking" | "granted" | "refused" {
  const [permission, request, readAgain] = useCameraPermissions()

  const mayAsk = permission?.granted === false && permission.canAskAgain
  useEffect(() => {
    if (mayAsk) void request()
  }, [mayAsk, request])

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void readAgain()
    })
    return () => listener.remove()
  }, [readAgain])

  if (permission?.granted) return "granted"
  return permission?.status === PermissionStatus.DENIED ? "refused" : "asking"
}
