import {
  backend,
  fill,
  launchApp,
  openFromDrawer,
  press,
  requestCode,
  see,
  seedProject,
  server,
  signInAs,
} from "./support"

let phone, email

beforeEach(async () => {
  email = backend.newEmail()
  phone = await launchApp()
  await openFromDrawer("Settings")
  await press("Sign in")
})

test("a code pasted with a space signs in, whatever the address's case", async () => {
  await requestCode(` ${email.toUpperCase()} `)
  await fill("Code", server.inbox.codeFor(email).replace(/^\d{3}/, "$& "))
  await see(email)
})

test("a mistyped address is explained, and nothing is sent", async () => {
  await fill("E-mail address", "maya@keel")
  await press("Send code")
  await see("Enter an e-mail address such as name@example.com.")
  expect(phone.requests).toEqual([])
})

test("without a connection, signing in says so", async () => {
  phone.goOffline()
  await fill("E-mail address", email)
  await press("Send code")
  await see("You're offline – try again when connected")
})

test("after a refused code, a new one can be asked for", async () => {
  await requestCode(email)
  await fill("Code", server.inbox.codeFor(email) === "000000" ? "111111" : "000000")
  await see("That code is wrong or has expired. Check it or get a new one.")

  await press("Send a new code")
  await see("A new code is on its way")
  await fill("Code", server.inbox.codeFor(email))
  await see(email)
})

test("an app that was closed while she read her mail opens at the code", async () => {
  await requestCode(email)
  await phone.restart()
  await see(`We sent a code to ${email}.`)
})

test("signing out names unsent work, and the next sign-in sends it", async () => {
  await signInAs(email)
  await see(email)
  phone.goOffline()
  await seedProject(phone.store(), { name: "Mill Lane" })

  await press("Sign out")
  await see(/Work in 1 project has not synced yet/)
  await press("Sign out")
  await press("Sign in")
  phone.goOnline()
  await signInAs(email)
  await see(email)
  await phone.sync()

  const { projects } = await (await backend.signIn(server, email)).overview()
  expect(projects).toMatchObject([{ project: { name: "Mill Lane" } }])
})
