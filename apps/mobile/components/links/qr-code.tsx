import { View } from "react-native"
import { SvgXml } from "react-native-svg"
import { renderSVG } from "uqr"

interface QrCodeProps {
  url: string
}

/** Black on white with a clear border in either theme, as some cameras read no other kind. */
export function QrCode({ url }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      className="size-56 overflow-hidden rounded-2xl border border-border bg-white"
    >
      <SvgXml xml={renderSVG(url, { border: 4 })} width="100%" height="100%" />
    </View>
  )
}
