import { Fragment } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors } from '../../constants';
import { Text } from '../common';

/** Shows `text` with its `ranges` highlighted: ordered, disjoint `[start, end]` pairs. */
const HighlightedText = ({ text, ranges, ...textProps }) => (
  <Text {...textProps}>
    {ranges.map(([start, end], index) => (
      <Fragment key={start}>
        {text.slice(ranges[index - 1]?.[1], start)}
        <NativeText testID="search-match" style={styles.match}>
          {text.slice(start, end)}
        </NativeText>
      </Fragment>
    ))}
    {text.slice(ranges.at(-1)?.[1])}
  </Text>
);

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight },
});

export default HighlightedText;
