import type {Page} from 'playwright-core';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .last()
    .click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export async function waitUntilLoaded(page: Page, text: string): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await page.getByLabel('Loading').filter({visible: true}).first().waitFor({state: 'hidden'});
  await page.waitForTimeout(500);
}

export async function openTab(page: Page, name: string, loadedText?: string): Promise<void> {
  await page
    .getByRole('tab', {name: new RegExp(`^${name}`)})
    .last()
    .click();
  if (loadedText !== undefined) {
    await waitUntilLoaded(page, loadedText);
  }
}

/** The list renders only the cards near the viewport, so a site is opened through the search. */
export async function openSite(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByLabel('Search sites').fill(name);
  await pressButton(page, name);
  await waitUntilLoaded(page, 'Assets');
}

export async function openAsset(page: Page, name: string): Promise<void> {
  await pressButton(page, `${name},`);
  await waitUntilLoaded(page, '24h');
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', {name, exact: true})
    .last()
    .evaluate(heading => heading.scrollIntoView());
}
