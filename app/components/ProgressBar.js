import { Stack } from './kit';

export function ProgressBar({ done, total, label }) {
  const percent = total ? Math.floor((done * 100) / total) : 0;
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      height={10}
      borderRadius={5}
      borderWidth={1}
      borderColor="$outline"
      backgroundColor="$card"
      overflow="hidden"
    >
      <Stack flex={1} width={`${percent}%`} backgroundColor="$accent" />
    </Stack>
  );
}
