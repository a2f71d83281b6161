import { z } from "zod";
import { idField, quantityField, stampField, typedCodeField } from "./fields";
import { LIMITS } from "./limits";
import { batchSchema, beerSchema, labelSchema } from "./records";

const pickSchema = z.object({ batch_id: idField, quantity: quantityField });
export type TradePick = z.infer<typeof pickSchema>;

const picksField = z.array(pickSchema).max(LIMITS.tradeItems);

export const offerSchema = z.object({ items: picksField.min(1) });
export const acceptanceSchema = z.object({ code: typedCodeField, items: picksField.nullish() });
export type Acceptance = z.infer<typeof acceptanceSchema>;
export const cancellationSchema = z.object({ code: typedCodeField.nullish() });

/** What goes over with a bottle. Its price, place and notes stay behind. */
const tradeItemSchema = z.object({
  ...labelSchema.shape,
  ...beerSchema.pick({ barcode: true, catalog_id: true }).shape,
  ...batchSchema.pick({ size_ml: true, year: true, best_before: true }).shape,
  quantity: quantityField,
});
export type TradeItem = z.infer<typeof tradeItemSchema>;

export const tradeSchema = z.object({
  id: idField,
  code: z.string(),
  state: z.enum(["open", "accepted", "confirmed", "cancelled", "expired"]),
  /** The caller's side. Whoever holds the code of an open trade is a receiver. */
  role: z.enum(["offerer", "receiver"]),
  /** From the offerer to the receiver. */
  items: z.array(tradeItemSchema),
  /** From the receiver to the offerer. */
  return_items: z.array(tradeItemSchema),
  /** Four digits that both screens show once it is accepted, so the offerer knows by whom. */
  check_number: z.string().nullable(),
  /** Whether it was cancelled because one side no longer had the bottles. */
  stock_short: z.boolean(),
  expires_at: stampField,
});
export type Trade = z.infer<typeof tradeSchema>;
