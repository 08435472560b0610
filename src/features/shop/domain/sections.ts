import type { ShopFormValues } from './shop-form';

/** The sections of the shop's form, in the order of the onboarding steps. */
export const SECTIONS = ['business', 'address', 'photos', 'rates', 'services', 'charter'] as const;

export type SectionName = (typeof SECTIONS)[number];

export const SECTION_FIELDS: Record<SectionName, (keyof ShopFormValues)[]> = {
  business: ['businessName', 'regNumber', 'phone'],
  address: ['address', 'postcode', 'city', 'coordinates'],
  photos: ['photos'],
  rates: ['rates'],
  services: ['services'],
  charter: ['charterAccepted'],
};

/** Lists, in step order, the sections that hold `fieldPaths`, such as `rates.markupPct`. */
export function listSections(fieldPaths: readonly string[]): SectionName[] {
  const fieldNames = fieldPaths.map((fieldPath) => fieldPath.split('.')[0]);
  return SECTIONS.filter((section) =>
    SECTION_FIELDS[section].some((fieldName) => fieldNames.includes(fieldName)),
  );
}
