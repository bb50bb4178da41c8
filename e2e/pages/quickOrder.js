import { getButton } from '../support';

export const getListField = page =>
  page.getByLabel('Type or paste designs, one per line');

export const getAddButton = page => getButton(page, /^Add [\d,]+ piece/);

export const openScanner = page =>
  getButton(page, 'Scan a design code').click();
