import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import type { SourceLocation } from '@/services/build/BuildFailure';
import { findSourceReference } from '@/services/build/logLines';
import { createStyles } from '@/theme/createStyles';
import { escapeRegExp } from '@/utils/escapeRegExp';

import { getLineColor, useLogStyles } from './logAppearance';

type Props = {
  text: string;
  isTarget: boolean;
  searchText: string;
  onOpenLocation: (location: SourceLocation) => unknown;
};

/** A line with a `file:line` is a link as a whole, because the reference alone is too small for a thumb. */
export const LogLine = memo(function LogLine({ text, isTarget, searchText, onOpenLocation }: Props) {
  const styles = useStyles();
  const logStyles = useLogStyles();
  const reference = findSourceReference(text);

  function renderContent(): ReactNode {
    if (searchText !== '') {
      // The capturing group puts the matches at the odd indexes.
      return text.split(new RegExp(`(${escapeRegExp(searchText)})`, 'i')).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="code" color="onPrimary" style={[logStyles.text, styles.match]}>
            {part}
          </Text>
        ),
      );
    }
    if (!reference) return text;
    return (
      <>
        {text.slice(0, reference.startIndex)}
        <Text variant="code" color="highlight" style={[logStyles.text, styles.reference]}>
          {text.slice(reference.startIndex, reference.endIndex)}
        </Text>
        {text.slice(reference.endIndex)}
      </>
    );
  }

  const line = (
    <Text variant="code" color={getLineColor(text)} selectable={!reference} style={logStyles.text}>
      {text === '' ? ' ' : renderContent()}
    </Text>
  );
  const style = [styles.line, isTarget && styles.target];
  if (!reference) return <View style={style}>{line}</View>;
  return (
    <Pressable
      role="link"
      onPress={() => onOpenLocation(reference)}
      style={({ pressed }) => [style, styles.link, pressed && styles.target]}
    >
      {line}
    </Pressable>
  );
});

const useStyles = createStyles(({ colors, sizes }) => ({
  line: { paddingHorizontal: 14, paddingVertical: 1 },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  target: { backgroundColor: colors.highlightSoft },
  reference: { textDecorationLine: 'underline' },
  match: { backgroundColor: colors.primary },
}));
