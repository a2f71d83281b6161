import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { clearCachedFiles } from "@/device/cached-files";
import { shareFile } from "@/device/share-file";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const csv = { name: "kratje.csv", mimeType: "text/csv", text: "Cuvée René" };

async function share(file) {
  await shareFile(file);
  return new File(shareAsync.mock.lastCall[0]);
}

test("the share sheet gets a file in the cache, with its name, type and text", async () => {
  const shared = await share(csv);

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}exports/kratje.csv`, {
    mimeType: "text/csv",
  });
  expect(await shared.text()).toBe("Cuvée René");
});

test("only the latest export stays in the cache", async () => {
  await share(csv);
  await share(csv);
  const latest = await share({ name: "kratje.json", mimeType: "application/json", text: "{}" });

  expect(latest.parentDirectory.list().map((file) => file.name)).toEqual(["kratje.json"]);
});

test("clearing the cached files takes the last export too", async () => {
  const shared = await share(csv);
  await clearCachedFiles();

  expect(shared.exists).toBe(false);
});

test("a share sheet that won't open is an error for the caller", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed"));

  await expect(shareFile(csv)).rejects.toThrow("Another share request");
});
