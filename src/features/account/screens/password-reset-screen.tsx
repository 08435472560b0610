export function PasswordResetScreen(): null {
  return null;
}
