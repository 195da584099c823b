export function PairingScreen(): null {
  return null;
}
