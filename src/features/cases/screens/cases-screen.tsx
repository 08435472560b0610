export function CasesScreen(): null {
  return null;
}
