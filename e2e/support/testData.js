import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/paths';
import { BUYER } from './fixtures';

/** Costs 52,000.00 at the sample rates. */
export const TWO_RINGS = [{ designNo: 'R-101', size: '14', qty: 2 }];

export const getSampleImagePath = fileName =>
  path.join(ROOT_DIRECTORY, 'dev/sample-catalogue/images', fileName);

/** Adds BUYER to an empty installation, and resolves to their API client. */
export const createBuyer = async (adminApi, openApi) => {
  const temporaryPassword = 'a temporary password';
  await adminApi.post('/buyers', {
    businessName: 'Mehta Jewellers',
    contactName: 'Asha Mehta',
    email: BUYER.email,
    temporaryPassword,
  });
  const buyerApi = await openApi({ ...BUYER, password: temporaryPassword });
  await buyerApi.post('/me/password', {
    currentPassword: temporaryPassword,
    newPassword: BUYER.password,
  });
  return buyerApi;
};

/** Returns `lineCount` distinct cart lines from the catalogue. */
export const listCatalogueLines = async (api, lineCount) => {
  const { items } = await api.get('/designs?limit=100');
  return items
    .flatMap(({ designNo, sizes }) =>
      (sizes.length > 0 ? sizes : [null]).map(size => ({ designNo, size })),
    )
    .slice(0, lineCount)
    .map((line, index) => ({ ...line, qty: index + 1 }));
};

/** A name for a design or a collection that needs several lines. */
export const LONG_CATALOGUE_NAME =
  'Maharani Emerald and Polki Bridal Choker with Pearl Tassels';
