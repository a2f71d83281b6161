export const LIMITS = {
  nameLength: 200,
  noteLength: 10_000,
  beers: 50_000,
  /** Deleted ones too. */
  batchesPerBeer: 5000,
  /** All of a collection's records on the server, as JSON: about a million. */
  collectionBytes: 250_000_000,
  /** What the viewer of a shared group gets, as JSON. */
  sharedViewBytes: 15_000_000,
  count: 9999,
  sizeMl: 5000,
  firstYear: 1900,
  abv: 70,
  rating: 5,
  priceCents: 999_999_999,
  /** Of a file to import, also once unpacked. Kratje's own export may be larger. */
  fileBytes: 50_000_000,
  pushRecords: 2000,
  pushBytes: 5_000_000,
  /** How far ahead of the server's clock a pushed stamp may lie. */
  stampAheadMs: 60_000,
  contributionsPerDay: 500,
  displayName: { min: 3, max: 20 },
  /** Batches on each side of a trade. */
  tradeItems: 100,
} as const;
