import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';

/** Gives the preview or the photo all the height that the screen has left. */
export function PhotoFrame({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.frame}>{children}</View>
      <Text color="secondary" align="center" maxScale={1.4}>
        {caption}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    minHeight: 240,
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.track,
  },
}));
