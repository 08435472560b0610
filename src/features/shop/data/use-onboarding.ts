import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { isPostcodeError } from '../../../components/postcode-field';
import { ApiError } from '../../../core/api/api-error';
import { usePostcode } from '../../../core/api/use-postcode';
import { useFormMutation, type FormMutation } from '../../../core/forms/use-form-mutation';
import { listSections, SECTION_FIELDS, SECTIONS, type SectionName } from '../domain/sections';
import { useOnboardingStore } from '../store/onboarding-store';
import { useSaveShop } from './use-save-shop';
import { useShopForm, type ShopForm } from './use-shop-form';

interface Onboarding {
  readonly form: ShopForm;
  /** Undefined on the introduction. */
  readonly section: SectionName | undefined;
  readonly mutation: FormMutation;
  /** Opens the next step once the current one is valid. */
  readonly openNextStep: () => Promise<void>;
  readonly openPreviousStep: () => void;
}

export function useOnboarding(): Onboarding {
  const store = useOnboardingStore();
  const section = useStore(store, (draft) => draft.section);
  const stepIndex = section ? SECTIONS.indexOf(section) : -1;
  const form = useShopForm({ defaultValues: store.getState().values });
  const postcodeQuery = usePostcode(useWatch({ control: form.control, name: 'postcode' }));
  const saveShop = useSaveShop(form);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => store.setState({ values }),
      }),
    [form, store],
  );

  const mutation = useFormMutation({
    form,
    mutationFn: async (output) => {
      try {
        await saveShop(output);
      } catch (error) {
        const fieldErrors = error instanceof ApiError ? error.fields : [];
        const [invalidSection] = listSections(fieldErrors.map(({ field }) => field));
        if (invalidSection) {
          store.setState({ section: invalidSection });
        }
        throw error;
      }
    },
  });

  async function openNextStep(): Promise<void> {
    if (section === 'address' && isPostcodeError(postcodeQuery.error)) {
      form.setFocus('postcode');
    } else if (!section || (await form.trigger(SECTION_FIELDS[section], { shouldFocus: true }))) {
      store.setState({ section: SECTIONS[stepIndex + 1] });
    }
  }

  const openPreviousStep = useCallback(() => {
    // An edit made during the submission would not be sent.
    if (!mutation.isPending) {
      store.setState({ section: SECTIONS[stepIndex - 1] });
    }
  }, [mutation.isPending, stepIndex, store]);

  useFocusEffect(
    useCallback(() => {
      if (!section) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openPreviousStep();
        return true;
      });
      return () => subscription.remove();
    }, [openPreviousStep, section]),
  );

  return { form, section, mutation, openNextStep, openPreviousStep };
}
