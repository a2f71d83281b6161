import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { pickFile } from "@/device/pick-file";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a picked file is read whole, or only its start", async () => {
  const copy = new File(Paths.cache, "copy");
  copy.create();
  copy.write("name,count");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "cellar.csv", uri: copy.uri }],
  });

  const file = await pickFile();
  expect(file).toMatchObject({ name: "cellar.csv", size: 10 });
  expect(Buffer.from(await file.read(4)).toString()).toBe("name");
  expect(Buffer.from(await file.read(10)).toString()).toBe("name,count");
});

test("a closed picker gives no file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
