import type { PickedFile } from "@kratje/rules/import/open-file";

/** A file in memory or on disk, as the importer takes it. */
export function asPicked(name: string, blob: Blob): PickedFile {
  return {
    name,
    size: blob.size,
    read: async (length) => new Uint8Array(await blob.slice(0, length).arrayBuffer()),
  };
}

/** Stands in for the system's document picker. */
export function chooseFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? asPicked(file.name, file) : null);
    };
    input.click();
  });
}
