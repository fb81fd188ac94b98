import { Fragment, type ReactElement, useState } from "react"
import { Icon } from "./icon"
import { ChevronDown } from "./icons"
import { ListRow, Separator } from "./list"

const AT_FIRST = 5
const AT_A_TIME = 50

interface FirstFewProps {
  children: ReactElement[]
}

/** The first rows of what may be thousands, and a row that shows more. */
export function FirstFew({ children }: FirstFewProps) {
  const [shown, setShown] = useState(AT_FIRST)
  const hidden = children.length - shown
  return (
    <>
      {children.slice(0, shown).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
      {hidden > 0 && (
        <>
          <Separator />
          <ListRow
            title={`${hidden} more`}
            trailing={<Icon as={ChevronDown} className="text-muted-foreground" />}
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        </>
      )}
    </>
  )
}
