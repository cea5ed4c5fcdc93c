/** Attaches files through the browser's file dialog. Takes their contents by name. */
export async function attach(page, files) {
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Attach/ }).click(),
  ]);
  await dialog.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
  );
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .waitFor();
}
