export function InformationScreen(): null {
  return null;
}
