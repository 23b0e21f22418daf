import { Text } from '@/components/atoms/Text';

type Props = { name: string; version?: string | null };

/** The title of a `Row` that shows a package. */
export function PackageTitle({ name, version }: Props) {
  return (
    <>
      <Text variant="bodyLarge" weight="semibold">
        {name}
      </Text>
      {version ? <Text color="textTertiary">{` ${version}`}</Text> : null}
    </>
  );
}
