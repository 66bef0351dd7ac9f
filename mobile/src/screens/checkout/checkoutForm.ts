import { addressSchema } from '@nahar/shared/accounts/schemas';
import type { Address, DeliveryAddress, User } from '@nahar/shared/accounts/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { deliveryDetailsSchema, type PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Quote } from '@nahar/shared/orders/types';
import { formatPhoneForInput } from '@nahar/shared/phone/format-phone';
import type { CheckoutValues, CompletedCheckout } from '../../store/checkoutSlice';

export const checkoutFormSchema = addressSchema.concat(deliveryDetailsSchema.omit(['address']));

interface CheckoutSources {
  user: User;
  addresses: Address[];
  preferredGovernorate: Governorate | null;
  lastCheckout: CompletedCheckout | null;
  draft: CheckoutValues | null;
}

export function findSavedAddress(
  addresses: Address[],
  { governorate, city, details }: DeliveryAddress,
): Address | undefined {
  return addresses.find(
    (address) => address.governorate === governorate && address.city === city && address.details === details,
  );
}

/**
 * The address is always in `preferredGovernorate`, for which the cart was quoted: the draft's, else the saved
 * one that was used last, else the first saved one, else a blank one.
 */
export function getInitialValues({
  user,
  addresses,
  preferredGovernorate,
  lastCheckout,
  draft,
}: CheckoutSources): CheckoutValues {
  const isInPreferredGovernorate = ({ governorate }: DeliveryAddress) =>
    !preferredGovernorate || governorate === preferredGovernorate;
  if (draft && isInPreferredGovernorate(draft)) return draft;

  const candidates = addresses.filter(isInPreferredGovernorate);
  const address = (lastCheckout && findSavedAddress(candidates, lastCheckout.address)) ?? candidates[0];
  return {
    governorate: address?.governorate ?? preferredGovernorate ?? user.governorate ?? 'baghdad',
    city: address?.city ?? '',
    details: address?.details ?? '',
    phone: draft?.phone ?? formatPhoneForInput(lastCheckout?.phone ?? user.phone),
    note: draft?.note ?? '',
  };
}

/** Orders exactly what the quote can deliver, at the quoted total. */
export function buildCheckoutBody(values: CheckoutValues, quote: Quote): PlaceOrdersInput {
  const { phone, note, ...address } = checkoutFormSchema.cast(values);
  const items = quote.groups
    .filter((group) => group.delivery)
    .flatMap((group) => group.lines.map(({ productId, qty }) => ({ productId, qty })));
  return { items, address, phone, note, expectedTotalIqd: quote.totalIqd };
}
