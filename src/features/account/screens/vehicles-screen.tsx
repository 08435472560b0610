export function VehiclesScreen(): null {
  return null;
}
