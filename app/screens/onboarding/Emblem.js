import { Icon, Stack } from '../../components/kit';

/** An icon on a tinted disc. */
export function Emblem({ icon, size = 44 }) {
  return (
    <Stack
      width={size}
      height={size}
      borderRadius={size / 2}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$brandTint"
    >
      <Icon name={icon} tone="brand" size={size / 2} />
    </Stack>
  );
}
