import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { phoneFiles, phoneRemoveCached } from "@/services/phone-files"
import { phoneSharePdf } from "@/services/phone-share-pdf"

const BYTES = new Uint8Array([1, 2, 3, 4])

/** As Android does when the disk fills up: half is written, and nothing is thrown. */
function cutNextWriteShort() {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    this.write(bytes.slice(0, 2))
  })
}

test("a file that was cut short never gets its name", async () => {
  cutNextWriteShort()

  await expect(phoneFiles.write("short/a.jpg", BYTES)).rejects.toThrow("cut short")

  expect(phoneFiles.uriOf("short/a.jpg")).toBeNull()
})

test("a report that was cut short is not shared", async () => {
  cutNextWriteShort()

  await expect(phoneSharePdf("Report.pdf", BYTES)).rejects.toThrow("storage may be full")

  expect(shareAsync).not.toHaveBeenCalled()
})

test("a folder lists its files and folders by name", async () => {
  await phoneFiles.write("listed/a.jpg", BYTES)
  await phoneFiles.write("listed/inner/b.jpg", BYTES)

  expect(await phoneFiles.list("listed")).toEqual(["a.jpg", "inner"])
})

test("a picked picture that lies outside the cache is not deleted", () => {
  const original = new File(Paths.document, "original.jpg")
  original.write(BYTES)

  phoneRemoveCached(original.uri)

  expect(original.exists).toBe(true)
})
