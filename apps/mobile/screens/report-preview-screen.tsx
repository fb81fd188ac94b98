import { useMutation } from "@tanstack/react-query"
import { fromByteArray } from "base64-js"
import { useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import PdfViewer from "@/components/report/viewer/pdf-viewer"
import { Button, EmptyState, Screen, Spinner } from "@/components/ui"
import { FileText, Share } from "@/components/ui/icons"
import { useServices } from "@/hooks/use-device"
import { type FinishedReport, finishedReport } from "@/lib/report/finished-report"

export function ReportPreviewScreen() {
  const report = useStore(finishedReport)
  const { sharePdf } = useServices()
  const [failed, setFailed] = useState(false)
  const share = useMutation({
    mutationFn: ({ fileName, bytes }: FinishedReport) => sharePdf(fileName, bytes),
  })
  if (!report) return null

  const { bytes } = report
  return (
    <Screen
      title="Preview"
      subtitle={`PDF · ${(bytes.length / 1_000_000).toFixed(1)} MB`}
      footer={
        <Button
          label="Share"
          icon={Share}
          busy={share.isPending}
          onPress={() => share.mutate(report)}
        />
      }
    >
      {failed ? (
        <EmptyState
          icon={FileText}
          title="The preview didn't open"
          message="The report itself is ready. Share it to open it in another app."
        />
      ) : (
        <View className="flex-1 bg-muted">
          {/* The first page covers it as soon as the file is open. */}
          <View aria-hidden className="absolute inset-x-0 top-40">
            <Spinner />
          </View>
          <PdfViewer
            byteLength={bytes.length}
            readRange={async (begin, end) => fromByteArray(bytes.subarray(begin, end))}
            onError={() => setFailed(true)}
            dom={{ bounces: false, contentInsetAdjustmentBehavior: "never" }}
          />
        </View>
      )}
    </Screen>
  )
}
