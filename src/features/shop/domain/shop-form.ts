import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { formatPriceInput } from '../../../core/forms/euro-amount';
import { formatPhone, phoneSchema } from '../../../core/forms/phone';
import { postcodeSchema } from '../../../core/forms/postcode';
import type { Language } from '../../../core/i18n/language';
import { createPhotosSchema } from '../../photos/domain/photo-list';
import { ratesSchema } from './rates';
import { formatSiret, siretSchema } from './siret';

type Service = Schemas['Service'];

export const MAX_SHOP_PHOTOS = 6;

/** A shop offers at least one of these. */
export const MAIN_SERVICES: readonly Service[] = ['bodywork', 'glass', 'appraisal'];

export const EXTRA_SERVICES: readonly Service[] = [
  'paintless_dent_repair',
  'courtesy_car',
  'pickup',
  'weekend',
];

function createLineSchema(maximumLength: number): z.ZodString {
  return z.string().trim().min(1, 'required').max(maximumLength, 'too_long');
}

export const identitySchema = z.object({
  businessName: createLineSchema(100),
  regNumber: siretSchema,
});

export const shopFormSchema = z.object({
  ...identitySchema.shape,
  phone: phoneSchema,
  address: createLineSchema(200),
  postcode: postcodeSchema,
  city: createLineSchema(100),
  coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  photos: createPhotosSchema(1),
  rates: ratesSchema,
  services: z
    .array(z.custom<Service>())
    .refine((services) => services.some((service) => MAIN_SERVICES.includes(service)), 'required'),
  charterAccepted: z.boolean().refine((isAccepted) => isAccepted, 'required'),
});

export type ShopFormValues = z.input<typeof shopFormSchema>;
export type ShopFormOutput = z.output<typeof shopFormSchema>;

export const EMPTY_SHOP_FORM: ShopFormValues = {
  businessName: '',
  regNumber: '',
  phone: '',
  address: '',
  postcode: '',
  city: '',
  coordinates: null,
  photos: [],
  rates: { bodyRateCents: '', paintRateCents: '', glassRateCents: '', markupPct: '' },
  services: [],
  charterAccepted: false,
};

export function convertShopToForm(shop: Schemas['Shop'], language: Language): ShopFormValues {
  return {
    businessName: shop.businessName,
    regNumber: formatSiret(shop.regNumber),
    phone: formatPhone(shop.phone),
    address: shop.address,
    postcode: shop.postcode,
    city: shop.city,
    coordinates: shop.coordinates ?? null,
    photos: shop.photos,
    rates: {
      bodyRateCents: formatPriceInput(shop.rates.bodyRateCents, language),
      paintRateCents: formatPriceInput(shop.rates.paintRateCents, language),
      glassRateCents: formatPriceInput(shop.rates.glassRateCents, language),
      markupPct: String(shop.rates.markupPct),
    },
    services: shop.services,
    charterAccepted: true,
  };
}
