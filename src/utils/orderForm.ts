import { z } from 'zod';
import { type Order, type User, zCheckoutRequest } from '../types/api';
import type { OrderContact } from '../types/cart';
import { createOptionalText, describeIssue, emailField } from './formFields';

const rules = zCheckoutRequest.shape;

function isPhoneNumber(text: string) {
  return /^\+?\d{5,}$/.test(text.replace(/[\s()./-]/g, ''));
}

export const orderFormSchema = z.object({
  contactName: z.string().trim().pipe(rules.contactName),
  contactEmail: emailField,
  contactPhone: createOptionalText(rules.contactPhone).refine(
    text => !text || isPhoneNumber(text),
    describeIssue('phone'),
  ),
  message: createOptionalText(rules.message),
});

export type OrderFormValues = z.input<typeof orderFormSchema>;

export function toOrderFormValues(
  lastContact: OrderContact | null,
  user: User,
): OrderFormValues {
  return {
    contactName: lastContact?.contactName ?? user.displayName,
    contactEmail: lastContact?.contactEmail ?? user.email,
    contactPhone: lastContact?.contactPhone ?? '',
    message: lastContact?.message ?? '',
  };
}

/** False when a retry with an edited form returned the first attempt's order. */
export function hasSameContact(order: Order, contact: OrderContact) {
  return (
    order.contactName === contact.contactName &&
    order.contactEmail.toLowerCase() === contact.contactEmail.toLowerCase() &&
    order.contactPhone === contact.contactPhone &&
    order.message === (contact.message ?? '')
  );
}
