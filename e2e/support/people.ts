import { openTab, pressButton } from './actions';

export async function openUsers(page) {
  await openTab(page, 'Manage');
  await page.getByRole('radio', { name: /^Users/ }).click();
}

export async function openUser(page, name) {
  await openUsers(page);
  await pressButton(page, new RegExp(name));
}
