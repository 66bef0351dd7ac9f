/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  ordering_blocked: 403,
  not_found: 404,
  out_of_stock: 409,
  area_not_served: 409,
  price_changed: 409,
  product_unavailable: 409,
  key_reused: 409,
  invalid_move: 409,
  already_reviewed: 409,
  already_replied: 409,
  already_member: 409,
  not_delivered: 409,
  owns_store: 409,
  open_orders: 409,
  sku_taken: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  sms_unavailable: 503,
  storage_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type ErrorDetails = {
  /** `invalid_input`: field path to encoded issue (see `validation/issues`). */
  fields?: Record<string, string>;
  /** `too_large` and `rate_limited`: the name and value of the exceeded limit. */
  limit?: string;
  max?: number;
  retryAfterSeconds?: number;
  [key: string]: unknown;
};

export interface ApiErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}
