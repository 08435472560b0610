import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import { hasErrorCode } from '../../../core/api/api-error';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useSession } from '../../../core/session/use-session';
import { DiscardGuard } from '../../../components/discard-guard';
import { UserCard } from '../../account/components/identity-card';
import { SignInFields } from '../../account/components/sign-in-fields';
import { SignUpFields } from '../../account/components/sign-up-fields';
import { SubmitButton } from '../../../components/submit-button';
import { useSignInForm } from '../../account/data/use-sign-in-form';
import { GateSlotSection } from '../components/gate-slot-section';
import { VehicleSection } from '../components/vehicle-section';
import { useBookingForm } from '../data/use-booking-form';
import { isSlotError } from '../domain/slots';

const GUEST_MODES = ['signUp', 'signIn'] as const;

type GuestMode = (typeof GUEST_MODES)[number];

export function AccountGateScreen({ navigation, route }: ScreenProps<'AccountGate'>): ReactElement {
  const { requestId, slotStart } = route.params;
  const { t } = useTranslation(['booking', 'account']);
  const { account, expiredUser } = useSession();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isChoosingSlot, setIsChoosingSlot] = useState(false);
  const [slotError, setSlotError] = useState<unknown>();
  const [chosenMode, setChosenMode] = useState<GuestMode>();
  // The choice is forgotten at sign-in, so that an expired session always opens the sign-in form.
  if (account && chosenMode) {
    setChosenMode(undefined);
  }
  const guestMode = chosenMode ?? (expiredUser ? 'signIn' : 'signUp');
  const isSigningIn = !account && guestMode === 'signIn';

  const signIn = useSignInForm();
  const { form, vehicleChoice, mutation } = useBookingForm({
    requestId,
    slotStart,
    onBooked: () => navigation.popTo('CaseDetail', { requestId, confirmation: 'booked' }),
    onSlotRefused: (error) => {
      setSlotError(error);
      setIsChoosingSlot(true);
    },
  });
  // The calendar and the sign-in form state these two failures themselves.
  const isErrorShown =
    isSlotError(mutation.error) || hasErrorCode(mutation.error, 'unauthenticated');

  useEffect(() => {
    if (slotError) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [slotError]);

  function selectGuestMode(mode: GuestMode): void {
    const email = form.getValues('account.email');
    if (mode === 'signIn' && email) {
      signIn.form.setValue('email', email);
    }
    setChosenMode(mode);
  }

  function selectSlot(start: string | undefined): void {
    setIsChoosingSlot(start === undefined);
    if (start) {
      setSlotError(undefined);
      navigation.setParams({ slotStart: start });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={t('gate.title')} />}
      footer={
        isSigningIn ? (
          <SubmitButton label={t('account:signIn.title')} mutation={signIn} />
        ) : (
          <SubmitButton
            label={t('gate.confirm')}
            disabled={isChoosingSlot || vehicleChoice.isLoading}
            mutation={isErrorShown ? { ...mutation, error: null } : mutation}
          />
        )
      }
    >
      <GateSlotSection
        requestId={requestId}
        slotStart={isChoosingSlot ? undefined : slotStart}
        slotError={slotError}
        onChange={selectSlot}
      />
      <FormProvider {...form}>
        <Section title={t('gate.account')}>
          {account ? (
            <UserCard user={account.user} />
          ) : (
            <Card>
              <SegmentedControl
                label={t('gate.account')}
                options={GUEST_MODES.map((value) => ({ value, label: t(`gate.modes.${value}`) }))}
                value={guestMode}
                disabled={mutation.isPending}
                onChange={selectGuestMode}
              />
              {isSigningIn ? <SignInFields {...signIn} /> : <SignUpFields />}
            </Card>
          )}
        </Section>
        {!isSigningIn && <VehicleSection {...vehicleChoice} />}
      </FormProvider>
      <AppText variant="secondary" align="center">
        {t('gate.disclosure')}
      </AppText>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
