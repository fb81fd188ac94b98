import { fireEvent, screen } from "@testing-library/react-native"
import {
  backend,
  camera,
  fill,
  launchApp,
  press,
  see,
  seedItem,
  seedPhoto,
  server,
} from "./support"
import { describeItem, seeFile, startInProject, takePhoto } from "./support/site-walk"

async function openMarkup(label = "Mark up") {
  await press(label)
  fireEvent(await screen.findByTestId("markup-photo"), "load")
}

async function startMarkup() {
  const seed = async (project) => seedPhoto(project, await seedItem(project))
  const walk = await startInProject({ seed })
  await press(/Cracked tile/)
  await press("Photo 1")
  await openMarkup()
  return walk
}

/** Moves a finger through points given as fractions of the photo, which lies 100 px down the page. */
function draw(first, ...rest) {
  const { width, height } = screen.getByTestId("markup-photo").props.style
  const send = (name, [x, y]) => {
    const [locationX, locationY] = [x * width, y * height]
    const nativeEvent = { locationX, locationY, pageX: locationX, pageY: locationY + 100 }
    fireEvent(screen.getByLabelText("Drawing area"), name, { nativeEvent })
  }
  send("responderGrant", first)
  for (const point of rest.slice(0, -1)) send("responderMove", point)
  send("responderRelease", rest.at(-1) ?? first)
}

const drawArrow = () => draw([0.1, 0.2], [0.5, 0.6])
const ARROW = { tool: "arrow", color: "red", from: [0.1, 0.2], to: [0.5, 0.6] }

async function choose(name) {
  await press(name)
  await screen.findByRole("radio", { name, checked: true })
}

async function saveMarkup() {
  await press("Save markup")
  await see("1 of 1")
}

test("Acceptance 3: after an arrow is saved, the list shows the marked copy and the original stays viewable", async () => {
  const { saved } = await startMarkup()
  drawArrow()
  await saveMarkup()
  const [photo] = (await saved()).photos
  expect(photo.markup.marks).toEqual([ARROW])

  await seeFile(photo.markupPath, "full")
  await press("Original")
  await seeFile(photo.localPath, "full")
  await press("Close")
  await press("Back")
  await seeFile(photo.markupPath, "thumb")
})

test("the marked copy is a JPEG of the photo's own size in pixels", async () => {
  await startMarkup()
  camera.saved = []
  drawArrow()
  await saveMarkup()
  expect(camera.saved[0]).toEqual({ width: 640, height: 480, format: "jpeg", compress: 0.8 })
})

test("each tool keeps its mark where it was drawn, in its colour", async () => {
  const { saved } = await startMarkup()
  await choose("Circle")
  await choose("Yellow")
  draw([0.2, 0.2], [0.4, 0.5])
  await choose("Freehand")
  await choose("Blue")
  draw([0.5, 0.5], [0.6, 0.4], [1.3, 0.5])
  await choose("Text")
  await choose("White")
  draw([0.5, 0.9])
  await fill("Label", "Regrout")
  await press("Add to photo")
  await saveMarkup()

  expect((await saved()).photos[0].markup.marks).toEqual([
    { tool: "circle", color: "yellow", from: [0.2, 0.2], to: [0.4, 0.5] },
    {
      tool: "freehand",
      color: "blue",
      points: [
        [0.5, 0.5],
        [0.6, 0.4],
        [1, 0.5],
      ],
    },
    { tool: "text", color: "white", at: [0.5, 0.9], label: "Regrout" },
  ])
})

test("a saved markup is edited again, mark by mark", async () => {
  const { saved } = await startMarkup()
  drawArrow()
  draw([0.9, 0.9], [0.7, 0.7])
  await saveMarkup()

  await openMarkup("Edit markup")
  await press("Undo")
  await saveMarkup()
  expect((await saved()).photos[0].markup.marks).toEqual([ARROW])
})

test("undoing every mark leaves the plain photo", async () => {
  const { saved } = await startMarkup()
  drawArrow()
  await saveMarkup()

  await openMarkup("Edit markup")
  await press("Undo")
  await saveMarkup()
  expect((await saved()).photos).toMatchObject([{ markup: null, markupPath: null }])
})

test("leaving with unsaved marks asks first", async () => {
  await startMarkup()
  drawArrow()
  await press("Cancel")
  await see("Discard your changes?")
})

test("marks that do not fit on the disk stay on screen to be saved again", async () => {
  const { saved } = await startMarkup()
  drawArrow()
  camera.diskFull = true
  await press("Save markup")
  await see(/storage may be full/)

  camera.diskFull = false
  await saveMarkup()
  expect((await saved()).photos[0].markup.marks).toEqual([ARROW])
})

test("a photo from another phone is fetched, marked up, and its markup sent back", async () => {
  const user = await backend.signIn(server)
  const item = backend.newItem(1)
  const projectId = await user.createProject(item)
  await user.push(projectId, backend.newPhoto(item.id, { remoteKey: await user.upload(projectId) }))
  const phone = await launchApp({ user })
  await press(/Harbour View/)
  await press(/Cracked tile/)
  await press("Photo 1")

  await openMarkup()
  drawArrow()
  await saveMarkup()
  await phone.sync()

  const { photos } = (await user.pull(projectId)).records
  expect(photos[0].markup).toEqual({ marks: [ARROW], remoteKey: expect.any(String) })
})

test("a draft's marked photo reaches the server only once the draft is an item", async () => {
  const user = await backend.signIn(server)
  const { phone, project } = await startInProject({ user })
  async function photosOnServer() {
    await phone.sync()
    return (await user.pull(project.id)).records.photos
  }
  await press("New item")
  await takePhoto()
  await press("Photo 1")
  await openMarkup()
  drawArrow()
  await saveMarkup()
  expect(await photosOnServer()).toEqual([])

  await press("Close")
  await press("Next")
  await describeItem()
  await press("Save")
  await see("Item 1 saved")
  const remoteKey = expect.any(String)
  expect(await photosOnServer()).toMatchObject([
    { remoteKey, markup: { marks: [ARROW], remoteKey } },
  ])
})
