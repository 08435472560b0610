export function CaseDetailScreen(): null {
  return null;
}
