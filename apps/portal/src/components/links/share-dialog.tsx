import { countOf, formatDay, shareText } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Check, Copy, Mail } from "lucide-react"
import { renderSVG } from "uqr"
import {
  Banner,
  Button,
  Dialog,
  DialogBody,
  DialogFooter,
  Field,
  Input,
  LinkButton,
} from "@/components/ui"
import type { SharedLink } from "@/data/links"
import { useProject } from "@/hooks/use-project"

const COPY_FAILED = "The browser did not allow copying. Select the address and copy it."

interface ShareDialogProps {
  shared: SharedLink
  /** How many of its items a review has just sent back. */
  returned?: number
  onClose: () => void
}

export function ShareDialog({ shared, returned, onClose }: ShareDialogProps) {
  const { link, url } = shared
  const { project, records } = useProject()
  const copy = useMutation({
    mutationFn: () => navigator.clipboard.writeText(url),
    onError: undefined,
  })
  const email = records.contractors.find(({ id }) => id === link.contractorId)?.contactEmail
  const subject = encodeURIComponent(`Punch list: ${project.name}`)
  const body = encodeURIComponent(shareText(project.name, shared, returned))

  return (
    <Dialog title={`Link for ${link.contractorName}`} onClose={onClose}>
      <DialogBody>
        <p className="text-muted-foreground">
          {countOf(link.itemCount, "item")}, until {formatDay(link.expiresAt)}. It opens in any
          browser, with no app or account.
        </p>
        <img
          src={`data:image/svg+xml,${encodeURIComponent(renderSVG(url, { border: 4 }))}`}
          alt="QR code of the link"
          className="mx-auto size-56 rounded-lg border"
        />
        <Field label="Address" error={copy.isError ? COPY_FAILED : undefined}>
          {(control) => (
            <div className="flex gap-2">
              <Input {...control} readOnly value={url} onFocus={({ target }) => target.select()} />
              <Button
                variant="primary"
                icon={copy.isSuccess ? Check : Copy}
                aria-live="polite"
                onClick={() => copy.mutate()}
              >
                {copy.isSuccess ? "Copied" : "Copy"}
              </Button>
            </div>
          )}
        </Field>
        {link.hasPin && <Banner>The PIN is not in the link. Pass it on separately.</Banner>}
      </DialogBody>
      <DialogFooter>
        <LinkButton
          icon={Mail}
          to={`mailto:${email ?? ""}?subject=${subject}&body=${body}`}
          className="mr-auto"
        >
          Write an e-mail
        </LinkButton>
        <Button onClick={onClose}>Done</Button>
      </DialogFooter>
    </Dialog>
  )
}
