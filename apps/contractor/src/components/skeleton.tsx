interface SkeletonProps {
  rows: number
}

export function Skeleton({ rows }: SkeletonProps) {
  return (
    <div role="progressbar" aria-label="Loading items">
      {Array.from({ length: rows }, (_, row) => (
        <div key={row} class="skeleton">
          <div />
          <div />
          <div />
        </div>
      ))}
    </div>
  )
}
