import { randomUUID } from 'node:crypto';

export const CREATED_AT = '2027-01-04T11:20:00+05:30';
export const PASSWORD = 'a fake password';

export const createUser = overrides => ({
  id: randomUUID(),
  role: 'buyer',
  email: 'asha@example.com',
  active: true,
  mustChangePassword: false,
  businessName: 'Mehta Jewellers',
  contactName: 'Asha Mehta',
  phone: '+91 98200 12345',
  deliveryAddress: '14 Station Road, Surat',
  taxId: '',
  notificationsEnabled: true,
  pushToken: null,
  createdAt: CREATED_AT,
  ...overrides,
});

/** By default R-101: 22K, 4.000 g, making 500 per gram, so 26,000.00 a piece. */
export const createDesign = overrides => ({
  id: randomUUID(),
  designNo: 'R-101',
  name: 'Classic Court Band',
  collectionIds: [],
  category: 'ring',
  purity: '22K',
  grossWeight: 4,
  netWeight: 4,
  stoneDetails: '',
  makingCharge: 500,
  makingType: 'perGram',
  sizes: ['12', '14', '16'],
  imageUrls: [],
  thumbnailUrl: null,
  isNewArrival: true,
  active: true,
  createdAt: CREATED_AT,
  ...overrides,
});

export const createRate = overrides => ({
  purity: '22K',
  ratePerGram: 6000,
  updatedAt: CREATED_AT,
  ...overrides,
});

export const createCollection = overrides => ({
  id: randomUUID(),
  name: 'Everyday Gold',
  coverImageUrl: null,
  coverThumbnailUrl: null,
  sortOrder: 0,
  active: true,
  designCount: 1,
  ...overrides,
});

/** An upload file, as the platform's pickers return it. */
export const createPhotoFile = name => ({
  uri: `file:///${name}`,
  name,
  formDataValue: name,
});
