export function ReviewsScreen(): null {
  return null;
}
