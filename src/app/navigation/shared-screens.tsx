import type { ReactElement } from 'react';
import { AccountDeletionScreen } from '../../features/account/screens/account-deletion-screen';
import { InformationScreen } from '../../features/account/screens/information-screen';
import { PasswordChangeScreen } from '../../features/account/screens/password-change-screen';
import { PasswordResetScreen } from '../../features/account/screens/password-reset-screen';
import { ProfileScreen } from '../../features/account/screens/profile-screen';
import { SignInScreen } from '../../features/account/screens/sign-in-screen';
import { SignUpScreen } from '../../features/account/screens/sign-up-screen';
import { ThreadScreen } from '../../features/messages/screens/thread-screen';
import { RepairerDetailScreen } from '../../features/repairers/screens/repairer-detail-screen';
import { ReviewsScreen } from '../../features/reviews/screens/reviews-screen';
import { Stack } from './stack';

export function renderSharedScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RepairerDetail" component={RepairerDetailScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
      <Stack.Screen name="Information" component={InformationScreen} />
    </Stack.Group>
  );
}
