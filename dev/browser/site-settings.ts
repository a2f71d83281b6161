/** Stands in for the phone's Settings. A page can't open the browser's own. */
export async function explainSiteSettings(): Promise<void> {
  alert(
    "On a phone this opens Settings. In a browser, allow the camera with the icon beside the " +
      "address, then reload.",
  );
}
