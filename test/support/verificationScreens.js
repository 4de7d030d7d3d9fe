import { CHECKLIST_LABELS } from '../../src/utils/verificationLabels.js';
import { getButton } from './e2eFixtures.js';

/** Clicks `buttonName` and answers the file chooser that it opens. */
export async function chooseFile(page, buttonName, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  const capture = await chooser.element().getAttribute('capture');
  await chooser.setFiles({ name: 'photo', mimeType, buffer });
  return { capture };
}

/** Answers the simulated camera with a file. */
export async function takePhoto(page, buffer) {
  await getButton(page, /^(Take photo|Retake)$/).click();
  return chooseFile(page, 'Choose a file', buffer);
}

/** `parts` maps 'month', 'day' or 'year' to the option to pick. */
export async function pickDate(page, label, parts) {
  for (const [partName, optionName] of Object.entries(parts)) {
    await page.getByRole('button', { name: `${label}, ${partName}` }).click();
    await page.getByRole('radio', { name: optionName, exact: true }).click();
  }
}

export async function completeChecklist(page) {
  for (const name of Object.values(CHECKLIST_LABELS)) await page.getByRole('checkbox', { name }).click();
}

/** Resolves once the review screen shows `legalName` with both identity images decoded. */
export async function waitForReview(page, legalName) {
  await page.waitForFunction((name) => {
    const images = [...document.querySelectorAll('img[alt="Front of ID"], img[alt="Selfie"]')];
    const areDecoded =
      images.length >= 2 && images.every((image) => image.complete && image.naturalWidth > 0);
    return areDecoded && document.body.textContent.includes(`Legal name${name}`);
  }, legalName);
}
