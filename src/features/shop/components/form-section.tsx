import type { ReactElement } from 'react';
import type { SectionName } from '../domain/sections';
import { AddressSection } from './address-section';
import { BusinessSection } from './business-section';
import { CharterSection } from './charter-section';
import { PhotosSection } from './photos-section';
import { RatesSection } from './rates-section';
import { ServicesSection } from './services-section';

interface FormSectionProps {
  readonly section: SectionName;
  readonly isIdentityLocked?: boolean;
}

/** The fields of one section, inside the `FormProvider` of a `ShopForm`. */
export function FormSection({ section, isIdentityLocked }: FormSectionProps): ReactElement {
  switch (section) {
    case 'business':
      return <BusinessSection isLocked={isIdentityLocked} />;
    case 'address':
      return <AddressSection />;
    case 'photos':
      return <PhotosSection />;
    case 'rates':
      return <RatesSection />;
    case 'services':
      return <ServicesSection />;
    case 'charter':
      return <CharterSection />;
  }
}
