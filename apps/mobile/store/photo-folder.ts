import { PHOTO_SIZES, type PhotoSize, type Picture } from "@fixvouch/domain"
import type { Files } from "../services/files"
import type { ProjectLists } from "./project-rows"
import { explainSaveFailure } from "./save-failure"
import type { DevicePhoto } from "./shown"

/** The three sizes of a new image, as addresses in the cache. */
export type ImageUris = Record<PhotoSize, string>

/** A photo, or its likeness in a submission's snapshot, which has no local paths. */
export type DevicePicture = Picture & Partial<Pick<DevicePhoto, "localPath" | "markupPath">>

/** One image of a picture: where this device made it, and where the server has it. */
export interface ImageRef {
  projectId: string
  path: string | null
  remoteKey: string | null
}

/** The marked copy where there is one, unless the original is asked for. */
export function imageOf(projectId: string, picture: DevicePicture, original = false): ImageRef {
  return picture.markup && !original
    ? { projectId, path: picture.markupPath ?? null, remoteKey: picture.markup.remoteKey }
    : { projectId, path: picture.localPath ?? null, remoteKey: picture.remoteKey }
}

/** Report logos belong to no project, and have this folder beside the projects'. */
export const LOGOS = "logos"

export function logoOf(remoteKey: string): ImageRef {
  return { projectId: LOGOS, path: null, remoteKey }
}

/** Every picture that a project's records name. */
export function picturesOf({ photos, submissions }: ProjectLists): DevicePicture[] {
  return [...photos, ...submissions.flatMap(({ snapshot }) => snapshot.photos)]
}

export const photoFolderOf = (area: string) => `photos/${area}`

const fileOf = (path: string, size: PhotoSize) => `${path}.${size}.jpg`

/**
 * An area's photo files, at `photos/<area>/<project>/<name>.<size>.jpg`. An image made here has a
 * random name, and a fetched one has its remote key. No file is ever changed.
 */
export class PhotoFolder {
  private readonly root: string

  constructor(
    private readonly files: Files,
    area: string,
    private readonly newId: () => string,
  ) {
    this.root = photoFolderOf(area)
  }

  /** Where the device has this size of the image, if it does. */
  pathOf(image: ImageRef, size: PhotoSize): string | undefined {
    return this.possiblePaths(image).find((path) => this.files.uriOf(fileOf(path, size)))
  }

  /** Tells which of a project's images are here, from one look at its folder. */
  async inventory(projectId: string): Promise<(image: ImageRef, size: PhotoSize) => boolean> {
    const names = await this.files.list(`${this.root}/${projectId}`)
    const present = new Set(names.map((name) => this.inProject(projectId, name)))
    return (image, size) =>
      this.possiblePaths(image).some((path) => present.has(fileOf(path, size)))
  }

  uriOf(image: ImageRef, size: PhotoSize): string | null {
    const path = this.pathOf(image, size)
    return path ? this.files.uriOf(fileOf(path, size)) : null
  }

  async read(image: ImageRef, size: PhotoSize): Promise<Uint8Array | null> {
    const path = this.pathOf(image, size)
    return path ? this.files.read(fileOf(path, size)) : null
  }

  /** Moves a new image in, and returns the path for a record to name. */
  async adopt(projectId: string, uris: ImageUris): Promise<string> {
    const path = this.inProject(projectId, this.newId())
    for (const size of PHOTO_SIZES) {
      await this.files.adopt(uris[size], fileOf(path, size)).catch(explainSaveFailure)
    }
    return path
  }

  /** Copies the sizes that another area has of an image. Returns nothing if it has none. */
  async copyFrom(source: PhotoFolder, image: ImageRef, projectId: string) {
    const path = this.inProject(projectId, this.newId())
    let copied: string | undefined
    for (const size of PHOTO_SIZES) {
      const bytes = await source.read(image, size)
      if (!bytes) continue
      await this.files.write(fileOf(path, size), bytes).catch(explainSaveFailure)
      copied = path
    }
    return copied
  }

  async keepFetched(projectId: string, remoteKey: string, size: PhotoSize, bytes: Uint8Array) {
    const file = fileOf(this.inProject(projectId, remoteKey), size)
    await this.files.write(file, bytes).catch(explainSaveFailure)
  }

  async keepOnlyNamed(projectId: string, lists: ProjectLists): Promise<void> {
    const folder = `${this.root}/${projectId}`
    const fileNames = await this.files.list(folder)
    if (fileNames.length === 0) return

    const named = new Set<string | null | undefined>()
    for (const { localPath, markupPath, remoteKey, markup } of picturesOf(lists)) {
      named.add(localPath).add(markupPath).add(remoteKey).add(markup?.remoteKey)
    }
    for (const fileName of fileNames) {
      const [name] = fileName.split(".", 1)
      if (named.has(name) || named.has(`${folder}/${name}`)) continue
      await this.files.remove(`${folder}/${fileName}`)
    }
  }

  async keepOnlyProjects(projectIds: string[]): Promise<void> {
    for (const folder of await this.files.list(this.root)) {
      if (folder !== LOGOS && !projectIds.includes(folder)) await this.removeProject(folder)
    }
  }

  removeProject(projectId: string): Promise<void> {
    return this.files.remove(`${this.root}/${projectId}`)
  }

  private possiblePaths({ projectId, path, remoteKey }: ImageRef): string[] {
    return [path, remoteKey && this.inProject(projectId, remoteKey)].filter(
      (found) => found !== null,
    )
  }

  private inProject(projectId: string, name: string): string {
    return `${this.root}/${projectId}/${name}`
  }
}
