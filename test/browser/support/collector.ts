import { readFile } from "node:fs/promises";
import { expect, type FileChooser, type Locator, type Page } from "@playwright/test";

/** Labels of form fields, with what to type. */
type Texts = Record<string, string>;

/** Uses the app as a person does: by what the screen says. */
export class Collector {
  readonly page: Page;
  private readonly codeFor?: (email: string) => string;

  constructor(page: Page, codeFor?: (email: string) => string) {
    this.page = page;
    this.codeFor = codeFor;
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  radio(name: string): Locator {
    return this.page.getByRole("radio", { name });
  }

  toggle(name: string): Locator {
    return this.page.getByRole("switch", { name });
  }

  group(name: string): Locator {
    return this.page.getByRole("group", { name, exact: true });
  }

  tab(name: string): Locator {
    return this.page.getByRole("tab", { name });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** The row that has this title. */
  row(title: string): Locator {
    return this.page
      .getByRole("button")
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  get stockTotal(): Locator {
    return this.page.getByTestId("stock-total").filter({ visible: true });
  }

  async tap(...buttons: (string | RegExp)[]): Promise<void> {
    for (const name of buttons) await this.button(name).tap();
  }

  async fill(texts: Texts): Promise<void> {
    for (const [label, text] of Object.entries(texts)) await this.field(label).fill(text);
  }

  /** Taps beside the open sheet. */
  async closeSheet(): Promise<void> {
    await this.page.getByRole("dialog").tap({ position: { x: 20, y: 20 } });
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole("searchbox").fill(text);
  }

  /** From the lists to the new beer's page. */
  async addBeer(name: string, { list = "Stock", ...texts }: Texts = {}): Promise<void> {
    await this.tap("Add a beer", "Add manually");
    await this.fill({ Name: name, ...texts });
    await this.radio(list).tap();
    await this.tap("Save");
    await expect(this.button("Add batch")).toBeVisible();
  }

  /** From a beer's page, and back to it. */
  async addBatch(count: number, { place = "Fridge", ...texts }: Texts = {}): Promise<void> {
    await this.tap("Add batch");
    await this.fill({ Bottles: String(count), ...texts });
    await this.radio(place).tap();
    await this.tap("Save");
    await expect(this.button("Save")).toBeHidden();
  }

  /** From the lists to the page of a new Stock beer with one batch. */
  async stock(name: string, count: number, texts: Texts = {}): Promise<void> {
    await this.addBeer(name, texts);
    await this.addBatch(count);
  }

  async askForCode(email: string): Promise<void> {
    await this.fill({ "E-mail address": email });
    await this.tap("Send code");
    await this.field("Code").waitFor();
  }

  /** On the sign-in screen: asks for a code, reads the mail and types it. */
  async enterCode(email: string): Promise<void> {
    if (!this.codeFor) throw new Error("This collector has no inbox.");
    await this.askForCode(email);
    await this.fill({ Code: this.codeFor(email) });
  }

  /** Restarts the app on Settings, signs up or in, and waits for the first sync. */
  async signIn(email: string): Promise<void> {
    await this.page.goto("/settings");
    await this.tap("Create account");
    await this.enterCode(email);
    await expect(this.text("Last synced")).toBeVisible();
    await expect(this.text("Up to date")).toBeVisible();
  }

  /** On the import screen. */
  async openFilePicker(
    button: string | RegExp = /^Choose (a|another) file$/,
  ): Promise<FileChooser> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    return chooser;
  }

  async chooseFile(
    name: string,
    content: string | Uint8Array,
    button?: string | RegExp,
  ): Promise<void> {
    const picker = await this.openFilePicker(button);
    await picker.setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
  }

  /** Restarts the app on Settings, and returns the exported file's text. */
  async exportAs(kind: "JSON" | "CSV"): Promise<string> {
    await this.page.goto("/settings");
    const download = this.page.waitForEvent("download");
    await this.row(`Export as ${kind}`).tap();
    return readFile(await (await download).path(), "utf8");
  }
}
