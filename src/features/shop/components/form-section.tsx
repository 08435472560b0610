import type { ReactElement } from 'react';
import type { SectionName } from '../domain/sections';
import { AddressSection } from './address-section';
import { BusinessSection, type BusinessSectionProps } from './business-section';
import { CharterSection } from './charter-section';
import { PhotosSection } from './photos-section';
import { RatesSection } from './rates-section';
import { ServicesSection } from './services-section';

interface FormSectionProps extends BusinessSectionProps {
  readonly section: SectionName;
}

/** The fields of one section, inside the `FormProvider` of a `ShopForm`. */
export function FormSection({ section, lockedIdentity }: FormSectionProps): ReactElement {
  switch (section) {
    case 'business':
      return <BusinessSection lockedIdentity={lockedIdentity} />;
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
