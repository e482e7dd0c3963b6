import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

/** The narrowest title that still holds a long word on one line. */
const MIN_TITLE_WIDTH = 100;

interface TitleRowProps {
  title: string;
  variant?: 'title' | 'header';
  tag: ReactNode;
}

/** A record's name and its status tag. A tag that leaves the name too little width moves under it. */
export function TitleRow({ title, variant = 'title', tag }: TitleRowProps) {
  return (
    <Row wrap style={styles.row}>
      <Text variant={variant} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {tag}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
});
