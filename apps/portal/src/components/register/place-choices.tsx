import { isInside, placesOf } from "@fixvouch/domain"
import { MenuItem } from "@/components/ui"
import { useProject } from "@/hooks/use-project"

interface PlaceChoicesProps {
  chosen: string | undefined
  onChoose: (place: string | undefined) => void
}

/** A block of flats has thousands of rooms, so only the chosen place shows what is inside it. */
export function PlaceChoices({ chosen, onChoose }: PlaceChoicesProps) {
  const places = placesOf(useProject().records.items.map(({ location }) => location))
  const unfolded = placesOf([chosen ?? ""])

  return (
    <>
      <MenuItem chosen={!chosen} onSelect={() => onChoose(undefined)}>
        All locations
      </MenuItem>
      {places.map(({ path, name, depth }, index) => {
        const outer = unfolded[depth - 1]
        if (depth > 0 && !(outer && isInside(path, outer.path))) return null
        return (
          <MenuItem
            key={path}
            chosen={path === chosen}
            unfolds={places[index + 1]?.depth === depth + 1}
            onSelect={() => onChoose(path)}
          >
            <span style={{ paddingLeft: `${depth}rem` }}>{name}</span>
          </MenuItem>
        )
      })}
    </>
  )
}
