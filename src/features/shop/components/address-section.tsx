import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { PostcodeField } from '../../../components/postcode-field';
import { usePostcode } from '../../../core/api/use-postcode';
import { postcodeSchema } from '../../../core/forms/postcode';
import { createNextKeyProps } from '../../account/components/field-props';
import { useShopFormContext, type ShopForm } from '../data/use-shop-form';
import { PositionCard } from './position-card';

/** Fills in the town of a new postcode. One postcode can cover several, so it stays editable. */
function useCityAutofill({ control, getFieldState, getValues, setValue }: ShopForm): void {
  const location = usePostcode(useWatch({ control, name: 'postcode' })).data;
  const appliedPostcode = useRef(
    getValues('city') === '' ? undefined : postcodeSchema.safeParse(getValues('postcode')).data,
  );

  useEffect(() => {
    if (!location || location.postcode === appliedPostcode.current) {
      return;
    }
    const previousPostcode = appliedPostcode.current;
    appliedPostcode.current = location.postcode;
    // A postcode that a refresh brought in came with its own town and position.
    const isEdited = getFieldState('postcode').isDirty || getFieldState('city').isDirty;
    if (!isEdited && getValues('city') !== '') {
      return;
    }
    setValue('city', location.city, { shouldDirty: true, shouldValidate: true });
    // The position belongs to the previous address.
    if (previousPostcode !== undefined) {
      setValue('coordinates', null, { shouldDirty: true, shouldValidate: true });
    }
  }, [getFieldState, getValues, location, setValue]);
}

export function AddressSection(): ReactElement {
  const { t } = useTranslation('shop');
  const form = useShopFormContext();
  useCityAutofill(form);
  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="address"
          label={t('address.street')}
          autoComplete="street-address"
          autoCorrect={false}
          {...createNextKeyProps(() => form.setFocus('postcode'))}
        />
        <PostcodeField control={form.control} name="postcode" />
        <FormTextField
          control={form.control}
          name="city"
          label={t('address.city')}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="addressCity"
          returnKeyType="done"
        />
      </Card>
      <PositionCard />
    </>
  );
}
