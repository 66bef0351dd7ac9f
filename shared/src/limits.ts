const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Fixed limits, inclusive. The three adjustable limits are server settings. */
export const LIMITS = {
  jsonBodyBytes: 256 * KILOBYTE,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  productPhotoCount: 8,
  minPriceIqd: 250,
  maxPriceIqd: 1_000_000_000,
  stock: 10_000_000,
  lineQuantity: 10_000,
  checkoutLineCount: 100,
  compareProductCount: 4,
  messageLength: 2_000,
  reviewLength: 500,
  addressDetailsLength: 200,
  savedAddressCount: 20,
  searchLength: 100,
  nameLength: 60,
  titleLength: 120,
  noteLength: 500,
  reasonLength: 300,
  importBytes: 10 * MEGABYTE,
  importRowCount: 10_000,
  reportRangeYears: 3,
  pageSize: 100,
} as const;
