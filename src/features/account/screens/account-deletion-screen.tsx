export function AccountDeletionScreen(): null {
  return null;
}
